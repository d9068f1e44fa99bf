import type { CaseReview, CaseStrength } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, CoachNote, Section, Text } from '../../components/ui';

function RemarkCard({ criterion, quote, text, fix }: CaseStrength & { fix?: string }): ReactElement {
  const { t } = useTranslation('cases');
  return (
    <Card className="gap-2">
      <Badge label={t(`criteria.${criterion}`)} tone={fix ? 'warning' : 'success'} className="self-start" />
      <Text weight="medium">{text}</Text>
      {quote !== null && (
        <Text variant="small" color="secondary">
          “{quote}”
        </Text>
      )}
      {fix !== undefined && <CoachNote text={fix} />}
    </Card>
  );
}

export function FeedbackPane({ review }: { review: CaseReview }): ReactElement {
  const { t } = useTranslation('cases');
  const groups = (['fixes', 'strengths'] as const).filter((group) => review[group].length > 0);
  return (
    <>
      {groups.map((group) => (
        <Section key={group} title={t(`result.${group}`)}>
          {review[group].map((remark, index) => (
            <RemarkCard key={index} {...remark} />
          ))}
        </Section>
      ))}
    </>
  );
}
