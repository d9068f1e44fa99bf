import type { PracticeCase } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Section, Text } from '../../components/ui';
import { ExhibitTable } from './ExhibitTable';
import { splitPrompt } from './splitPrompt';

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
