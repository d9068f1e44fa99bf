import type { ModelAnswer } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CoachNote, ListGroup, Section, Text } from '../../components/ui';

export function ModelAnswerPane({ recommendation, approach, steps, risks }: ModelAnswer): ReactElement {
  const { t } = useTranslation('cases');
  return (
    <>
      <Card variant="hero" className="gap-1">
        <Text role="heading" variant="small" weight="medium" color="primary">
          {t('criteria.recommendation')}
        </Text>
        <Text color="inverse">{recommendation}</Text>
      </Card>
      <Section title={t('result.approach')}>
        <Text color="secondary">{approach}</Text>
        <ListGroup>
          {steps.map(({ label, calculation, result }, index) => (
            <View
              key={label}
              accessible
              className={`gap-0.5 px-4 py-3 ${index === steps.length - 1 ? 'bg-primary-tint' : 'bg-surface'}`}
            >
              <Text variant="small" color="secondary">
                {label}
              </Text>
              <Text>
                {calculation} = <Text weight="semibold">{result}</Text>
              </Text>
            </View>
          ))}
        </ListGroup>
      </Section>
      <Section title={t('criteria.risks')}>
        {risks.map((risk) => (
          <CoachNote key={risk} text={risk} isMuted />
        ))}
      </Section>
    </>
  );
}
