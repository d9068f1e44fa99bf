import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CheckMark, ListGroup, ListRow, PageIntro, Text } from '../../components/ui';
import { useToggleTask } from './useToggleTask';
import { getLessonPath, type WeekProps } from './WeekView';

export function LessonView({ academy: { progress }, week }: WeekProps): ReactElement {
  const { t } = useTranslation('academy');
  const toggleTask = useToggleTask(progress, week);
  const { title, sections, exercise } = week.lesson;
  const lessonTasks = week.tasks.filter(({ route }) => route === getLessonPath(week));
  return (
    <>
      <PageIntro title={title} message={`${t('week', { week: week.week })} · ${week.title}`} />
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} className="gap-2.5 pb-2">
          <View className="h-1 w-7 rounded-full bg-primary" />
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
      <Card variant="hero" className="gap-2">
        <Text role="heading" variant="small" weight="semibold" color="primary">
          {t('exercise')}
        </Text>
        <Text weight="medium" color="inverse">
          {exercise}
        </Text>
      </Card>
      <ListGroup>
        {lessonTasks.map((task) => {
          const isDone = progress.tasksDone.includes(task.id);
          return (
            <ListRow
              key={task.id}
              role="checkbox"
              aria-checked={isDone}
              leading={<CheckMark isChecked={isDone} />}
              title={task.title}
              trailing={null}
              onPress={() => toggleTask(task.id)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
