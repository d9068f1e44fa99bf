import { formatDate } from '@kerteriz/shared/locale';
import type { SalaryLookup } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { ListRow, Section } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatBandQuery } from './careerChoices';
import { formatPayRange } from './formatPayRange';

interface LookupHistoryProps {
  lookups: SalaryLookup[];
  onSelect: (lookup: SalaryLookup) => void;
}

export function LookupHistory({ lookups, onSelect }: LookupHistoryProps): ReactElement | null {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  if (lookups.length === 0) return null;
  return (
    <Section title={t('lookup.history')} detail={t('lookup.historyDetail')}>
      <PagedList items={lookups} initialCount={5}>
        {(lookup) => (
          <ListRow
            title={formatPayRange(lookup.band.net, language)}
            subtitle={formatBandQuery(lookup.band, language)}
            value={formatDate(lookup.createdAt, language, 'dayShortMonth')}
            trailing={null}
            onPress={() => onSelect(lookup)}
          />
        )}
      </PagedList>
    </Section>
  );
}
