import { companyFollowEntity, companyNameSchema } from '@kerteriz/shared/signals';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { IconButton } from '../../components/ui';
import { useHasFeature } from '../../services/api/accountQueries';
import { useRecords } from '../../services/sync/useRecords';
import { LockedSignalsScreen } from './LockedSignalsScreen';
import { useSignals } from './queries';
import { SignalFeed } from './SignalFeed';

export function SignalsScreen(): ReactElement {
  const { t } = useTranslation('signals');
  const linkedCompany = companyNameSchema.safeParse(useLocalSearchParams().company).data;
  const signalsQuery = useSignals();
  const followsQuery = useRecords(companyFollowEntity);
  if (!useHasFeature('signals')) return <LockedSignalsScreen />;
  return (
    <Screen
      title={t('title')}
      headerActions={
        <IconButton icon={Plus} label={t('follow.title')} onPress={() => router.push('/signals/companies')} />
      }
    >
      <QueryView query={followsQuery}>
        {(follows) => (
          <QueryView query={signalsQuery}>
            {({ items }) => <SignalFeed signals={items} follows={follows} linkedCompany={linkedCompany} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
