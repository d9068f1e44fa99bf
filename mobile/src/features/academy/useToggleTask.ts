import {
  academyProgressEntity,
  selectOpenTasks,
  type AcademyProgress,
  type AcademyWeek,
} from '@kerteriz/shared/academy';
import { useTranslation } from 'react-i18next';
import { playHaptic, useToast } from '../../components/ui';
import { useRecordWriter } from '../../services/sync/useRecordWriter';

/** Returns a function that completes or reopens one task of `week`. Only that task is sent to the server. */
export function useToggleTask(progress: AcademyProgress, week: AcademyWeek): (taskId: string) => void {
  const { t } = useTranslation('academy');
  const showToast = useToast();
  const { updateRecord } = useRecordWriter(academyProgressEntity);
  return (taskId) => {
    const wasDone = progress.tasksDone.includes(taskId);
    const tasksDone = wasDone ? progress.tasksDone.filter((id) => id !== taskId) : [...progress.tasksDone, taskId];
    const fields = wasDone ? { tasksUndone: [taskId] } : { tasksDone: [taskId] };
    if (!updateRecord(progress.id, fields, { tasksDone })) return;

    const isWeekCompleted = selectOpenTasks(week, tasksDone).length === 0;
    playHaptic(isWeekCompleted ? 'accept' : 'select');
    if (isWeekCompleted) showToast(t('weekCompleted', { week: week.week }));
  };
}
