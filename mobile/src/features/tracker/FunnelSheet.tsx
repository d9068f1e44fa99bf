import { formatPercent } from '@kerteriz/shared/locale';
import { calculateFunnel, findWeakestStep, groupByStage, MIN_FUNNEL_SAMPLE_SIZE } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CoachNote, Meter, Sheet } from '../../components/ui';
import { useLanguage } from '../../locales';
import { ClosedListRow } from './ClosedListRow';
import { useApplications } from './queries';

function Funnel({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('tracker');
  const language = useLanguage();
  const applications = useApplications().data ?? [];
  const steps = calculateFunnel(applications);
  const appliedCount = steps[0]?.count ?? 0;

  function getAdvice(): string {
    if (appliedCount < MIN_FUNNEL_SAMPLE_SIZE) return t('funnel.tooFew', { minimum: MIN_FUNNEL_SAMPLE_SIZE });
    const step = findWeakestStep(steps);
    if (!step || step.stage === 'saved' || step.stage === 'applied') return t('funnel.noDrop');
    return t(`funnel.advice.${step.stage}`, { rate: formatPercent(step.conversionPercent ?? 0, language) });
  }

  return (
    <>
      <Card className="gap-3">
        {steps.map(({ stage, count, conversionPercent }) => (
          <Meter
            key={stage}
            label={t(`stages.${stage}`)}
            valueText={
              conversionPercent === null ? `${count}` : `${count} · ${formatPercent(conversionPercent, language)}`
            }
            fraction={count / Math.max(appliedCount, 1)}
          />
        ))}
      </Card>
      <CoachNote text={getAdvice()} />
      <ClosedListRow count={groupByStage(applications).closed.length} onOpen={onClose} />
    </>
  );
}

export function FunnelSheet(props: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <Sheet {...props} title={t('funnel.title')} message={t('funnel.message')}>
      <Funnel onClose={props.onClose} />
    </Sheet>
  );
}
