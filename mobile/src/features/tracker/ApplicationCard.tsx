import { formatDate } from '@kerteriz/shared/locale';
import { countOverdueDays, type Application } from '@kerteriz/shared/tracker';
import { isFuture } from 'date-fns/isFuture';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AdaptiveRow,
  Badge,
  CoachNote,
  Icon,
  ScalePressable,
  Text,
  useIsLargeText,
  type ScalePressableProps,
} from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatPastDate } from '../../locales/formatPastDate';
import { PendingBadge } from '../sync/PendingBadge';
import { CompanyTile } from './CompanyTile';
import { formatStatus } from './labels';
import { STAGE_ICONS } from './stageIcons';

interface CardContentProps {
  application: Application;
  isPending?: boolean;
  /** For lists that mix stages. */
  showsStatus?: boolean;
  hasSignalAlert?: boolean;
}

const OUTCOME_TONES = {
  accepted: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
  no_response: 'neutral',
} as const;

export const CARD_CLASSES = 'gap-2.5 rounded-card border border-border bg-background p-3.5';

export const ApplicationCardContent = memo(function ApplicationCardContent({
  application,
  isPending,
  showsStatus,
  hasSignalAlert,
}: CardContentProps): ReactElement {
  const { t } = useTranslation(['tracker', 'signals']);
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { company, role, stage, outcome, stageChangedAt, directorNote, nextEventAt, nextEventType } = application;
  const overdueDays = countOverdueDays(application, new Date());
  const note = overdueDays ? t('card.overdueNote', { days: overdueDays }) : directorNote;
  const dateBadge = overdueDays ? (
    <Badge icon={Clock} tone="warning" label={t('card.overdueDays', { days: overdueDays })} />
  ) : (
    <Badge label={formatPastDate(stageChangedAt, language, 'dayShortMonth')} />
  );
  return (
    <>
      <AdaptiveRow leading={!isLargeText && <CompanyTile company={company} />} trailing={dateBadge}>
        <Text weight="medium" numberOfLines={2}>
          {company || t('unknownCompany')}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {role || t('unknownRole')}
        </Text>
      </AdaptiveRow>
      {(showsStatus || hasSignalAlert || isPending) && (
        <View className="flex-row flex-wrap gap-1.5">
          {showsStatus && (
            <Badge
              label={formatStatus(application)}
              icon={STAGE_ICONS[stage]}
              tone={outcome ? OUTCOME_TONES[outcome] : 'tint'}
            />
          )}
          {hasSignalAlert && <Badge icon={TriangleAlert} tone="danger" label={t('signals:types.layoff')} />}
          {isPending && <PendingBadge />}
        </View>
      )}
      {nextEventAt !== null && stage !== 'closed' && isFuture(nextEventAt) && (
        <View className="flex-row items-center gap-2 px-3">
          <Icon icon={CalendarClock} />
          <Text variant="small" weight="medium" className="flex-1">
            {t(`event.types.${nextEventType ?? 'interview'}`)} · {formatDate(nextEventAt, language, 'dateTime')}
          </Text>
        </View>
      )}
      <CoachNote isMuted text={note || t('card.pendingNote')} />
    </>
  );
});

type ApplicationCardProps = CardContentProps & Omit<ScalePressableProps, 'children'>;

export function ApplicationCard({
  application,
  isPending,
  showsStatus,
  hasSignalAlert,
  ...props
}: ApplicationCardProps): ReactElement {
  return (
    <ScalePressable className={CARD_CLASSES} onPress={() => router.push(`/applications/${application.id}`)} {...props}>
      <ApplicationCardContent {...{ application, isPending, showsStatus, hasSignalAlert }} />
    </ScalePressable>
  );
}
