import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '../../components/CopyButton';
import { ListGroup, Section, Text } from '../../components/ui';

export function QuestionSection({ questions }: { questions: string[] }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <Section title={t('detail.questions')}>
      <ListGroup role="list" aria-label={t('detail.questions')}>
        {questions.map((question) => (
          <View key={question} role="listitem" className="bg-surface px-4 py-3.5">
            <Text variant="small">{question}</Text>
          </View>
        ))}
      </ListGroup>
      <CopyButton text={questions.join('\n')} label={t('detail.copyQuestions')} className="self-start" />
    </Section>
  );
}
