import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StepProgress, Text } from '../../components/ui';
import type { Academy } from './queries';

interface ProgressCardProps {
  academy: Academy;
  label: string;
  title: string;
  children?: ReactNode;
}

export function ProgressCard({
  academy: { weeks, currentWeek },
  label,
  title,
  children,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation('academy');
  const weekCount = weeks.length;
  const completedCount = currentWeek ? currentWeek.week - 1 : weekCount;
  return (
    <Card variant="hero" className="gap-3">
      <Text variant="small" weight="semibold" color="primary">
        {label}
      </Text>
      <Text role="heading" variant="title" color="inverse">
        {title}
      </Text>
      <StepProgress
        isOnDark
        stepCount={weekCount}
        completedCount={completedCount}
        label={t('progress', { completedCount, weekCount })}
      />
      {children}
    </Card>
  );
}
