import type { CaseReview } from '@kerteriz/shared/cases';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListGroup, ListRow, Section } from '../../components/ui';
import { Remark } from '../practice/Remark';

export function FeedbackPane({ review: { fixes, strengths } }: { review: CaseReview }): ReactElement {
  const { t } = useTranslation('cases');
  return (
    <>
      {fixes.length > 0 && (
        <Section title={t('result.fixes')}>
          {fixes.map(({ criterion, ...remark }, index) => (
            <Card key={index}>
              <Remark {...remark} label={t(`criteria.${criterion}`)} tone="warning" />
            </Card>
          ))}
        </Section>
      )}
      {strengths.length > 0 && (
        <Section title={t('result.strengths')}>
          <ListGroup>
            {strengths.map(({ text, quote }) => (
              <ListRow
                key={text}
                leading={<Icon icon={CircleCheck} color="success" />}
                title={text}
                subtitle={quote ? `“${quote}”` : undefined}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
