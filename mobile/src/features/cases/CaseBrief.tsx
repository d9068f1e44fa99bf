import type { PracticeCase } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListGroup, Section, Text } from '../../components/ui';

export function splitPrompt({ prompt }: PracticeCase): { situation: string; question: string } {
  const [situation = '', question = ''] = prompt.split('\n\n');
  return { situation, question };
}

export function ExhibitTable({ rows }: Pick<PracticeCase['exhibit'], 'rows'>): ReactElement {
  return (
    <ListGroup>
      {rows.map(({ label, value }) => (
        <View key={label} accessible className="flex-row items-center gap-3 bg-surface px-4 py-2.5">
          <Text variant="small" color="secondary" className="flex-1">
            {label}
          </Text>
          <Text variant="small" weight="semibold" className="max-w-[50%] text-right">
            {value}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}

export function CaseBrief({ practiceCase }: { practiceCase: PracticeCase }): ReactElement {
  const { t } = useTranslation('cases');
  const { title, category, difficulty, exhibit } = practiceCase;
  const { situation, question } = splitPrompt(practiceCase);
  return (
    <>
      <View className="gap-1">
        <Text variant="small" color="secondary">
          {t(`categories.${category}`)} · {t(`difficulties.${difficulty}`)}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      <Text>{situation}</Text>
      <Card variant="hero" className="gap-1">
        <Text variant="small" weight="medium" color="primary">
          {t('answer.question')}
        </Text>
        <Text weight="medium" color="inverse">
          {question}
        </Text>
      </Card>
      <Section title={exhibit.title}>
        <ExhibitTable rows={exhibit.rows} />
        <Text variant="caption" color="secondary">
          {t('answer.fictional')}
        </Text>
      </Section>
    </>
  );
}
