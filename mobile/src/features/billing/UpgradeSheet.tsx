import { formatDate } from '@kerteriz/shared/locale';
import { findPlanWithHigherLimit, getRequiredPlan, getUsageResetDate, type Plan } from '@kerteriz/shared/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useUser } from '../../services/api/accountQueries';
import { closeUpgradePrompt, useUpgradePrompt, type UpgradeReason } from '../../stores/upgradePrompt';
import { UpgradeOffer } from './UpgradeOffer';
import { UsageMeter } from './UsageMeters';

function findOfferedPlan(reason: UpgradeReason, currentPlan: Plan): Plan | undefined {
  return 'feature' in reason ? getRequiredPlan(reason.feature) : findPlanWithHigherLimit(currentPlan, reason.meter);
}

/** Mounted once per account. It offers the cheapest plan that lifts a gate or limit, or gives the reset date. */
export function UpgradeSheet(): ReactElement {
  const { t } = useTranslation(['billing', 'common']);
  const language = useLanguage();
  const { plan } = useUser();
  const { reason } = useUpgradePrompt();
  const offeredPlan = reason && findOfferedPlan(reason, plan);

  function describeReason(): { title: string; message?: string } {
    if (!reason) return { title: '' };
    if ('feature' in reason)
      return { title: t(`upgrade.features.${reason.feature}`), message: t('upgrade.featureMessage') };
    const date = formatDate(getUsageResetDate(new Date()), language);
    const message = t(offeredPlan ? 'upgrade.meterMessage' : 'upgrade.highestLimitMessage', { date });
    return { title: t(`upgrade.meters.${reason.meter}`), message };
  }

  return (
    <Sheet isOpen={reason !== null} onClose={closeUpgradePrompt} {...describeReason()}>
      {reason && 'meter' in reason && <UsageMeter meter={reason.meter} />}
      {offeredPlan && offeredPlan !== 'free' ? (
        <UpgradeOffer plan={offeredPlan} />
      ) : (
        <Button label={t('common:actions.done')} variant="dark" onPress={closeUpgradePrompt} />
      )}
    </Sheet>
  );
}
