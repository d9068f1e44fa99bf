import type { AnswerGrade, MockTurn } from '@kerteriz/shared/interview';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ScoreRing, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { CriteriaMeters } from '../practice/CriteriaMeters';
import { Remark } from '../practice/Remark';

const STRONG_SCORE_THRESHOLD = 75;

interface AnswerCardProps {
  turn: MockTurn;
  grade: AnswerGrade;
  turnIndex: number;
}

/** Shows the main critique, and on request the others with the whole transcript. */
export function AnswerCard({ turn, grade, turnIndex }: AnswerCardProps): ReactElement {
  const { t } = useTranslation('interview');
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card className="gap-3">
      <View className="gap-1">
        <View className="flex-row items-center gap-3">
          <Text role="heading" weight="semibold" className="flex-1">
            {t('verdict.answerTitle', { number: turnIndex + 1, topic: turn.topic[language] })}
          </Text>
          <ScoreRing score={grade.score} label={t('verdict.answerScore')} size="small" />
        </View>
        <Text variant="small" color="secondary">
          {turn.question}
        </Text>
      </View>

      {grade.critiques.slice(0, isExpanded ? undefined : 1).map(({ label, quote, fix }) => (
        <Remark
          key={fix}
          label={label}
          tone={grade.score < STRONG_SCORE_THRESHOLD ? 'warning' : 'neutral'}
          quote={quote}
          fix={fix}
        />
      ))}
      <CriteriaMeters criteria={grade.criteria} getLabel={(criterion) => t(`criteria.${criterion}`)} />
      {isExpanded && (
        <View className="gap-1 rounded-input bg-surface p-3">
          <Text variant="caption" weight="medium" color="secondary">
            {t('question.answerLabel')}
          </Text>
          <Text variant="small" selectable>
            {turn.transcript}
          </Text>
        </View>
      )}
      <Button
        label={t(isExpanded ? 'verdict.hideDetails' : 'verdict.showDetails')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        variant="ghost"
        size="small"
        className="-my-2"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Card>
  );
}
