import { formatDate, getIstanbulDate } from '@kerteriz/shared/locale';
import type { Signal } from '@kerteriz/shared/signals';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileText from 'lucide-react-native/icons/file-text';
import Newspaper from 'lucide-react-native/icons/newspaper';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, CoachNote, Icon, Text } from '../../components/ui';
import { useOpenLink } from '../../components/useOpenLink';
import { useLanguage } from '../../locales';

const BADGES = {
  layoff: { icon: TriangleAlert, tone: 'danger' },
  filing: { icon: FileText, tone: 'info' },
  news: { icon: Newspaper, tone: 'info' },
  trend: { icon: TrendingUp, tone: 'teal' },
} as const;

/** Shows the source's own title and date. Pressing the card opens the source. */
export const SignalCard = memo(function SignalCard({ signal }: { signal: Signal }): ReactElement {
  const { t } = useTranslation(['signals', 'common']);
  const language = useLanguage();
  const openLink = useOpenLink();
  const badgeName = signal.type === 'filing' && signal.origin === 'feed' ? 'news' : signal.type;
  const { icon, tone } = BADGES[badgeName];
  const today = getIstanbulDate(new Date());
  const dateStyle = signal.date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';

  return (
    <Card className="gap-2" onPress={() => openLink(signal.sourceUrl)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge icon={icon} tone={signal.isRoutine ? 'neutral' : tone} label={t(`types.${badgeName}`)} />
        <Text variant="caption" color="secondary">
          {signal.date === today ? t('common:states.today') : formatDate(signal.date, language, dateStyle)}
        </Text>
      </View>
      <View>
        <Text weight="medium">{signal.title}</Text>
        <View className="flex-row items-center gap-1">
          <Text variant="small" color="secondary" className="shrink">
            {signal.company} · {t('source')}
          </Text>
          <Icon icon={ArrowUpRight} size={16} color="secondary" />
        </View>
      </View>
      {signal.advice ? <CoachNote text={signal.advice} isMuted /> : null}
    </Card>
  );
});
