import type { JobKeyword } from '@kerteriz/shared/jobs';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ScalePressable, Text } from '../../components/ui';

const COLLAPSED_CHIP_COUNT = 6;
/** A group up to this size is shown whole, so that the button never hides only a chip or two. */
const MAX_UNCOLLAPSED_COUNT = 8;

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
      className="py-1"
    >
      <Badge label={term} size="large" icon={isMatched ? Check : Minus} tone={isMatched ? 'success' : missingTone} />
    </ScalePressable>
  );
}

interface KeywordGroupProps extends Omit<KeywordChipProps, 'keyword'> {
  title: string;
  keywords: JobKeyword[];
}

export function KeywordGroup({ title, keywords, ...chipProps }: KeywordGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && keywords.length > MAX_UNCOLLAPSED_COUNT;
  const visibleKeywords = isCollapsed ? keywords.slice(0, COLLAPSED_CHIP_COUNT) : keywords;
  return (
    <View>
      <Text variant="caption" weight="medium" color="secondary">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {visibleKeywords.map((keyword) => (
          <KeywordChip key={keyword.term} keyword={keyword} {...chipProps} />
        ))}
        {isCollapsed && (
          <ScalePressable containerClassName="max-w-full" className="py-1" onPress={() => setIsExpanded(true)}>
            <Badge
              size="large"
              label={t('actions.showMoreRows', { rowCount: keywords.length - COLLAPSED_CHIP_COUNT })}
            />
          </ScalePressable>
        )}
      </View>
    </View>
  );
}
