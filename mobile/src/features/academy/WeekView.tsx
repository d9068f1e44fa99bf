import { selectOpenTasks, type AcademyWeek } from '@kerteriz/shared/academy';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCard, Section } from '../../components/ui';
import { ProgressCard } from './ProgressCard';
import type { Academy } from './queries';
import { TaskList } from './TaskList';

export interface WeekProps {
  academy: Academy;
  week: AcademyWeek;
}

export function getLessonPath({ week }: AcademyWeek): string {
  return `/academy/${week}/lesson`;
}

export function WeekView({ academy, week }: WeekProps): ReactElement {
  const { t } = useTranslation('academy');
  const doneCount = week.tasks.length - selectOpenTasks(week, academy.progress.tasksDone).length;
  return (
    <>
      <ProgressCard
        academy={academy}
        label={t('weekOfTotal', { week: week.week, weekCount: academy.weeks.length })}
        title={week.title}
      />
      <LinkCard
        icon={BookOpen}
        iconTone="tint"
        title={week.lesson.title}
        subtitle={t('lessonSummary', { minutes: week.lesson.readingMinutes })}
        onPress={() => router.push(getLessonPath(week))}
      />
      <Section title={t('tasks')} detail={`${doneCount} / ${week.tasks.length}`}>
        <TaskList week={week} progress={academy.progress} />
      </Section>
    </>
  );
}
