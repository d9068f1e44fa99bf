import type { Application } from '@kerteriz/shared/tracker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedItem, Section, TimelineItem } from '../../../components/ui';
import { useLanguage } from '../../../locales';
import { formatPastDate } from '../../../locales/formatPastDate';
import { STAGE_ICONS } from '../stageIcons';

export function StageHistory({ application: { stageHistory } }: { application: Application }): ReactElement {
  const { t } = useTranslation('tracker');
  const language = useLanguage();
  const items = stageHistory.map(({ stage, changedAt }, index) => (
    <AnimatedItem key={index}>
      <TimelineItem
        icon={STAGE_ICONS[stage]}
        iconTone={index === stageHistory.length - 1 ? 'primary' : 'neutral'}
        title={t(`stages.${stage}`)}
        subtitle={formatPastDate(changedAt, language, 'dayMonth')}
        isLast={index === 0}
      />
    </AnimatedItem>
  ));
  return (
    <Section title={t('detail.history')}>
      <View>{items.reverse()}</View>
    </Section>
  );
}
