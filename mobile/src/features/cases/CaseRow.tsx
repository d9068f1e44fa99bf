import type { CaseCategory, PracticeCase } from '@kerteriz/shared/cases';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Factory from 'lucide-react-native/icons/factory';
import Handshake from 'lucide-react-native/icons/handshake';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ScoreRing, type IconGlyph } from '../../components/ui';
import type { Tone } from '../../theme';
import { useAnswerDraft } from './answerDraft';

const CATEGORY_TILES: Record<CaseCategory, { icon: IconGlyph; iconTone: Tone }> = {
  profitability: { icon: TrendingUp, iconTone: 'success' },
  marketEntry: { icon: DoorOpen, iconTone: 'info' },
  sizing: { icon: ChartPie, iconTone: 'teal' },
  pricing: { icon: Tag, iconTone: 'plum' },
  operations: { icon: Factory, iconTone: 'warning' },
  acquisition: { icon: Handshake, iconTone: 'tint' },
};

export function CaseRow({ practiceCase, bestGrade }: { practiceCase: PracticeCase; bestGrade?: number }): ReactElement {
  const { t } = useTranslation('cases');
  const { id, title, category, difficulty } = practiceCase;
  const { hasDraft } = useAnswerDraft(id);
  const details = [
    t(`categories.${category}`),
    t(`difficulties.${difficulty}`),
    ...(hasDraft ? [t('list.draft')] : []),
  ];
  return (
    <ListRow
      {...CATEGORY_TILES[category]}
      title={title}
      subtitle={details.join(' · ')}
      trailing={
        bestGrade === undefined ? undefined : <ScoreRing score={bestGrade} label={t('list.bestGrade')} size="small" />
      }
      onPress={() => router.push(`/cases/${id}`)}
    />
  );
}
