import { formatDate, formatLira } from '@kerteriz/shared/locale';
import type { SalaryLookup } from '@kerteriz/shared/pay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatBandQuery } from './careerChoices';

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
      <ListGroup>
        {lookups.map((lookup) => (
          <ListRow
            key={lookup.id}
            title={formatBandQuery(lookup.band, language)}
            subtitle={`${formatLira(lookup.band.net.low, language)} – ${formatLira(lookup.band.net.high, language)} · ${formatDate(lookup.createdAt, language, 'dayShortMonth')}`}
            onPress={() => onSelect(lookup)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
