import { companyFollowEntity } from '@kerteriz/shared/signals';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineAlert, playHaptic } from '../../components/ui';
import { useRecordWriter } from '../../services/sync/useRecordWriter';

export function FollowPrompt({ company }: { company: string }): ReactElement {
  const { t } = useTranslation('signals');
  const { createRecord } = useRecordWriter(companyFollowEntity);

  function followCompany(): void {
    if (createRecord({ company, tickerCode: null })) playHaptic('accept');
  }

  return (
    <InlineAlert icon={Radar} tone="tint" title={company} message={t('follow.notFollowing')}>
      <Button label={t('follow.start')} variant="dark" size="small" className="grow" onPress={followCompany} />
    </InlineAlert>
  );
}
