import type { CaseReview } from '@kerteriz/shared/cases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../components/ui';
import { Remark } from '../practice/Remark';

const GROUP_TONES = { fixes: 'warning', strengths: 'success' } as const;

export function FeedbackPane({ review }: { review: CaseReview }): ReactElement {
  const { t } = useTranslation('cases');
  const groups = (['fixes', 'strengths'] as const).filter((group) => review[group].length > 0);
  return (
    <>
      {groups.map((group) => (
        <Section key={group} title={t(`result.${group}`)}>
          {review[group].map(({ criterion, ...remark }, index) => (
            <Card key={index}>
              <Remark {...remark} label={t(`criteria.${criterion}`)} tone={GROUP_TONES[group]} />
            </Card>
          ))}
        </Section>
      ))}
    </>
  );
}
