import { formatDate, formatLira } from '@kerteriz/shared/locale';
import type { PayBand, PayRange } from '@kerteriz/shared/pay';
import { router } from 'expo-router';
import mapValues from 'lodash/mapValues';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CoachNote, ListGroup, ListRow, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useLastSalary } from '../logbook/queries';
import { RANGE_POINTS } from './BandBar';
import { FigureRow } from './FigureRow';
import { PayBandCard } from './PayBandCard';
import { PayrollYearNote } from './PayrollYearNote';
import { getSalaryPosition } from './salaryPosition';

function GrossAmounts({ band }: { band: PayBand }): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Text variant="small" color="secondary">
        {t('band.grossTitle')}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {RANGE_POINTS.map((point) => (
          <View key={point} accessible className="grow items-center rounded-tile bg-surface px-1 py-2">
            <Text variant="caption" color="secondary">
              {t(`band.points.${point}`)}
            </Text>
            <Text variant="small" weight="semibold">
              {formatLira(band.gross[point], language)}
            </Text>
          </View>
        ))}
      </View>
      <PayrollYearNote year={band.payrollYear} />
    </View>
  );
}

function PositionNote({ amount, range }: { amount: number; range: PayRange }): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const { name, gap } = getSalaryPosition(amount, range);
  const amounts = mapValues({ ...range, gap }, (value) => formatLira(value, language));
  return <CoachNote text={t(`lookup.position.${name}`, amounts)} />;
}

export function LookupResult({ band }: { band: PayBand }): ReactElement {
  const { t } = useTranslation('pay');
  const language = useLanguage();
  const lastSalary = useLastSalary();
  return (
    <>
      <PayBandCard band={band} markedAmount={lastSalary?.amount}>
        {lastSalary && (
          <View className="flex-row items-center gap-2">
            <View className="h-3 w-3 rounded-full bg-foreground" />
            <View className="flex-1">
              <FigureRow
                label={t('lookup.lastSalary', { date: formatDate(lastSalary.date, language, 'shortMonthYear') })}
                value={formatLira(lastSalary.amount, language)}
              />
            </View>
          </View>
        )}
        <GrossAmounts band={band} />
      </PayBandCard>
      {lastSalary ? (
        <PositionNote amount={lastSalary.amount} range={band.net} />
      ) : (
        <ListGroup>
          <ListRow
            icon={NotebookPen}
            title={t('lookup.addSalary')}
            subtitle={t('lookup.addSalaryDetail')}
            onPress={() => router.push('/logbook')}
          />
        </ListGroup>
      )}
    </>
  );
}
