import { KEYWORD_IMPORTANCES, type JobDetail, type JobKeyword } from '@kerteriz/shared/jobs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/ui';
import { KeywordGroup } from './KeywordGroup';
import { KeywordSheet } from './KeywordSheet';

/** The posting's keywords by importance, the missing ones first. */
export function KeywordSection({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation('jobs');
  const [selectedKeyword, setSelectedKeyword] = useState<JobKeyword>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingCount = job.keywords.filter(
    ({ isMatched, importance }) => !isMatched && importance !== 'alternative',
  ).length;
  const summary = missingCount > 0 ? t('keywords.missingCount', { count: missingCount }) : t('keywords.noneMissing');
  const sortedKeywords = [...job.keywords].sort((first, second) => Number(first.isMatched) - Number(second.isMatched));
  const groups = KEYWORD_IMPORTANCES.map((importance) => ({
    importance,
    keywords: sortedKeywords.filter((keyword) => keyword.importance === importance),
  })).filter(({ keywords }) => keywords.length > 0);

  function openSheet(keyword: JobKeyword): void {
    setSelectedKeyword(keyword);
    setIsSheetOpen(true);
  }

  return (
    <Section title={t('keywords.title')} detail={job.hasCv ? summary : undefined}>
      {groups.map(({ importance, keywords }) => (
        <KeywordGroup
          key={importance}
          title={t(`keywords.importance.${importance}`)}
          keywords={keywords}
          hasCv={job.hasCv}
          onPress={openSheet}
        />
      ))}
      {selectedKeyword && (
        <KeywordSheet keyword={selectedKeyword} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
