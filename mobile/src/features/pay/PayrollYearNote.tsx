import { getIstanbulDate } from '@kerteriz/shared/locale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/ui';

export function PayrollYearNote({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('pay');
  const currentYear = Number(getIstanbulDate(new Date()).slice(0, 4));
  const isOutdated = year < currentYear;
  return (
    <Text variant="caption" color={isOutdated ? 'warning' : 'secondary'}>
      {t(isOutdated ? 'payroll.outdated' : 'payroll.current', { year, currentYear })}
    </Text>
  );
}
