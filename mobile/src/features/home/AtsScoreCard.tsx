import { selectQueuedFixes, type CvVersion } from '@kerteriz/shared/cv-studio';
import { router } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdaptiveRow, Badge, Card, ScoreRing, Text } from '../../components/ui';
import { useCvVersions } from '../cv-studio/queries';
import { calculateWeeklyScoreChange } from './weeklyScoreChange';

export const AtsScoreCard = memo(function AtsScoreCard({ cv }: { cv: CvVersion }): ReactElement {
  const { t } = useTranslation('home');
  const scoreChange = calculateWeeklyScoreChange(useCvVersions().data ?? [], new Date());
  const fixCount = selectQueuedFixes(cv.fixes).length;
  const fixSummary = fixCount > 0 ? t('ats.openFixes', { count: fixCount }) : t('ats.noFixes');
  return (
    <Card variant="filled" onPress={() => router.navigate('/cv')}>
      <AdaptiveRow leading={cv.report && <ScoreRing score={cv.atsScore} label={t('ats.title')} />}>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <View className="shrink">
            <Text weight="medium">{t('ats.title')}</Text>
            <Text variant="small" color="secondary">
              {cv.report ? fixSummary : t('ats.unscored')}
            </Text>
          </View>
          {scoreChange > 0 && (
            <Badge tone="success" icon={TrendingUp} label={t('ats.weeklyChange', { change: `+${scoreChange}` })} />
          )}
          {scoreChange < 0 && (
            <Badge tone="warning" icon={TrendingDown} label={t('ats.weeklyChange', { change: `−${-scoreChange}` })} />
          )}
        </View>
      </AdaptiveRow>
    </Card>
  );
});
