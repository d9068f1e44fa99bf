import type { Application, BoardStage } from '@kerteriz/shared/tracker';
import type { ListRenderItem } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordList } from '../../../components/RecordList';
import { IconTile, Text, useIsLargeText } from '../../../components/ui';
import { ClosedListRow } from '../ClosedListRow';
import { STAGE_ICONS } from '../stageIcons';

interface StagePageProps {
  stage: BoardStage;
  applications: Application[];
  closedCount: number;
  renderCard: ListRenderItem<Application>;
}

function EmptyStage({ stage }: { stage: BoardStage }): ReactElement {
  const { t } = useTranslation('tracker');
  return (
    <View className="items-center gap-1 rounded-card border border-dashed border-border-strong px-6 py-8">
      <IconTile icon={STAGE_ICONS[stage]} tone="tint" />
      <Text weight="semibold" className="pt-2 text-center">
        {t('board.emptyTitle')}
      </Text>
      <Text variant="small" color="secondary" className="text-center">
        {t(`board.emptyMessages.${stage}`)}
      </Text>
    </View>
  );
}

/** Memoized, so that a change of the drop target does not render the lists again. */
export const StagePage = memo(function StagePage({
  stage,
  applications,
  closedCount,
  renderCard,
}: StagePageProps): ReactElement {
  const { t } = useTranslation('tracker');
  // The labels of the stage tabs cannot grow, so the page repeats its stage at the user's text size.
  const isLargeText = useIsLargeText();
  return (
    <RecordList
      data={applications}
      renderItem={renderCard}
      ListHeaderComponent={
        isLargeText ? (
          <Text role="heading" weight="semibold" className="pb-2">
            {t(`stages.${stage}`)}
          </Text>
        ) : undefined
      }
      ListEmptyComponent={<EmptyStage stage={stage} />}
      ListFooterComponent={
        <View className="gap-4 py-2">
          {applications.length > 0 && (
            <Text variant="caption" color="secondary" className="text-center">
              {t('board.dragHint')}
            </Text>
          )}
          {closedCount > 0 && <ClosedListRow count={closedCount} />}
        </View>
      }
    />
  );
});
