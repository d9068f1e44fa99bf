import { getRequiredPlan, type PlanFeature } from '@kerteriz/shared/plans';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openUpgradePrompt } from '../stores/upgradePrompt';
import { Badge, Button, Card, ListGroup, ListRow, Text, type IconGlyph } from './ui';

interface LockedViewProps {
  feature: PlanFeature;
  /** What the feature does for the user, in one line. */
  title: string;
  benefits: { icon: IconGlyph; title: string; subtitle: string }[];
  /** A drawing of the feature's result for the dark card. It shows shapes, never figures. */
  preview: ReactNode;
}

/** The body of a gated screen. Pair it with an UpgradeButton in the screen's footer. */
export function LockedView({ feature, title, benefits, preview }: LockedViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="hero" className="gap-3">
        <Badge
          icon={Lock}
          tone="primary"
          label={t('locked.planNeeded', { plan: t(`plans.${getRequiredPlan(feature)}`) })}
          className="self-start"
        />
        <Text role="heading" variant="heading" color="inverse">
          {title}
        </Text>
        <View aria-hidden>{preview}</View>
      </Card>
      <ListGroup>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </ListGroup>
    </>
  );
}

export function UpgradeButton({ feature }: { feature: PlanFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('locked.unlock', { plan: t(`plans.${getRequiredPlan(feature)}`) })}
      onPress={() => openUpgradePrompt({ feature })}
    />
  );
}
