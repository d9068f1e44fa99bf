import { selectOpenTasks, type AcademyWeek } from '@kerteriz/shared/academy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedItem, IconTile, Section, TimelineItem } from '../../components/ui';

interface WeekTimelineProps {
  title: string;
  weeks: AcademyWeek[];
  tasksDone: string[];
}

export function WeekTimeline({ title, weeks, tasksDone }: WeekTimelineProps): ReactElement | null {
  const { t } = useTranslation('academy');
  if (weeks.length === 0) return null;
  return (
    <Section title={title}>
      <View>
        {weeks.map((week, index) => {
          const taskCount = week.tasks.length;
          const doneCount = taskCount - selectOpenTasks(week, tasksDone).length;
          return (
            <AnimatedItem key={week.week}>
              <TimelineItem
                leading={<IconTile text={String(week.week)} tone={doneCount === taskCount ? 'tint' : 'neutral'} />}
                title={week.title}
                subtitle={t(doneCount > 0 ? 'doneTaskCount' : 'taskCount', { doneCount, taskCount })}
                isLast={index === weeks.length - 1}
                onPress={() => router.push(`/academy/${week.week}`)}
              />
            </AnimatedItem>
          );
        })}
      </View>
    </Section>
  );
}
