import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AdaptiveRow,
  Card,
  CheckMark,
  HighlightedText,
  IconTile,
  ListGroup,
  ListRow,
  PageIntro,
  Text,
} from '../../components/ui';
import { useToggleTask } from './useToggleTask';
import { getLessonPath, type WeekProps } from './WeekView';

const QUOTATION_PATTERN = /“[^”]+”/g;

/** Emphasizes the quoted examples, so that a lesson can be skimmed. */
function LessonParagraph({ text }: { text: string }): ReactElement {
  return <HighlightedText selectable text={text} highlights={text.match(QUOTATION_PATTERN) ?? []} />;
}

export function LessonView({ academy: { progress }, week }: WeekProps): ReactElement {
  const { t } = useTranslation('academy');
  const toggleTask = useToggleTask(progress, week);
  const { title, sections, exercise } = week.lesson;
  const lessonTasks = week.tasks.filter(({ route }) => route === getLessonPath(week));
  return (
    <>
      <PageIntro title={title} message={`${t('week', { week: week.week })} · ${week.title}`} />
      {sections.map(({ heading, paragraphs }, index) => (
        <View key={heading} className="gap-3 border-t border-border pb-1 pt-5">
          <AdaptiveRow leading={<IconTile text={String(index + 1)} tone="tint" />}>
            <Text role="heading" variant="heading">
              {heading}
            </Text>
          </AdaptiveRow>
          {paragraphs.map((paragraph) => (
            <LessonParagraph key={paragraph} text={paragraph} />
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
