import { KEYWORD_IMPORTANCES, type JobDetail, type JobKeyword } from '@kerteriz/shared/jobs';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ScalePressable, Section, Text } from '../../components/ui';
import { KeywordSheet } from './KeywordSheet';

interface KeywordChipProps {
  keyword: JobKeyword;
  hasCv: boolean;
  onPress: (keyword: JobKeyword) => void;
}

function KeywordChip({ keyword, hasCv, onPress }: KeywordChipProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { term, isMatched, importance } = keyword;
  const missingTone = importance === 'alternative' ? 'neutral' : 'warning';
  if (!hasCv) return <Badge label={term} size="large" className="my-1" />;
  return (
    <ScalePressable
      aria-label={`${term}: ${t(isMatched ? 'keywords.matched' : 'keywords.missing')}`}
      onPress={() => onPress(keyword)}
      containerClassName="max-w-full"
      className="min-h-11 justify-center"
    >
      <Badge label={term} size="large" icon={isMatched ? Check : Minus} tone={isMatched ? 'success' : missingTone} />
    </ScalePressable>
  );
}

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
        <View key={importance}>
          <Text variant="caption" weight="medium" color="secondary">
            {t(`keywords.importance.${importance}`)}
          </Text>
          <View className="flex-row flex-wrap gap-x-1.5">
            {keywords.map((keyword) => (
              <KeywordChip key={keyword.term} keyword={keyword} hasCv={job.hasCv} onPress={openSheet} />
            ))}
          </View>
        </View>
      ))}
      {selectedKeyword && (
        <KeywordSheet keyword={selectedKeyword} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
