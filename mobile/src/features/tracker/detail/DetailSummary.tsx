import { BOARD_STAGES, countOverdueDays, getLastBoardStage, getStageIndex } from '@kerteriz/shared/tracker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdaptiveRow, Card, CoachNote, Icon, InlineAlert, StepProgress, Text } from '../../../components/ui';
import { MatchRing } from '../../jobs/MatchRing';
import { SignalCard } from '../../signals/SignalCard';
import { formatStatus } from '../labels';
import { useLinkedJob } from '../queries';
import { useApplicationAlerts } from '../signalAlerts';
import type { DetailSectionProps } from './DetailSheets';

const MAX_TITLE_LENGTH = 40;

/** The role, the match, the stage, the coach's note and what needs attention. */
export function DetailSummary({ application, onOpenSheet }: DetailSectionProps): ReactElement {
  const { t } = useTranslation('tracker');
  const job = useLinkedJob(application);
  const [latestAlert] = useApplicationAlerts(application.id);
  const status = formatStatus(application);
  const position = getStageIndex(getLastBoardStage(application)) + 1;
  const overdueDays = countOverdueDays(application, new Date());
  return (
    <>
      <AdaptiveRow trailing={job?.isScored && <MatchRing score={job.matchScore} size="small" />}>
        <Text role="heading" variant={application.role.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {application.role || t('unknownRole')}
        </Text>
      </AdaptiveRow>
      <Card variant="filled" className="gap-3" onPress={() => onOpenSheet('stage')}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold">{status}</Text>
          <View className="flex-row items-center gap-1">
            <Text variant="small" weight="medium">
              {t('stagePicker.title')}
            </Text>
            <Icon icon={ChevronDown} size={16} />
          </View>
        </View>
        <StepProgress
          stepCount={BOARD_STAGES.length}
          completedCount={position}
          label={t('detail.progress', { position, total: BOARD_STAGES.length })}
        />
      </Card>
      <CoachNote text={application.directorNote || t('card.pendingNote')} isMuted={!application.directorNote} />
      {overdueDays !== null && <InlineAlert icon={Clock} title={t('card.overdueNote', { days: overdueDays })} />}
      {latestAlert && <SignalCard signal={latestAlert} />}
    </>
  );
}
