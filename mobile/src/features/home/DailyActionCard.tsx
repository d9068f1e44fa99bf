import { dailyActionEntity, type DailyAction } from '@kerteriz/shared/home';
import { formatDate, getIstanbulDate } from '@kerteriz/shared/locale';
import { router } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, playHaptic, Text } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useRecordWriter } from '../../services/sync/useRecordWriter';
import { useReminderSettings } from '../reminders/useReminderSettings';

const MAX_HEADING_LENGTH = 110;

export const DailyActionCard = memo(function DailyActionCard({ action }: { action: DailyAction }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const language = useLanguage();
  const { updateRecord } = useRecordWriter(dailyActionEntity);
  const [reminderSettings, changeReminderSettings] = useReminderSettings();

  function setStatus(status: DailyAction['status']): void {
    if (updateRecord(action.id, { status })) playHaptic(status === 'done' ? 'accept' : 'select');
  }

  if (action.status !== 'open') {
    return (
      <Card variant="hero" className="gap-3">
        <Text role="heading" variant="small" weight="semibold" color="primary">
          {t(`action.${action.status}`)}
        </Text>
        <Text variant="heading" color="inverse">
          {t('action.nextTomorrow')}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {!reminderSettings.daily && (
            <Button
              label={t('action.remindDaily')}
              icon={Bell}
              size="small"
              className="grow"
              onPress={() => changeReminderSettings({ daily: true })}
            />
          )}
          <Button
            label={t('common:actions.undo')}
            variant="inverse"
            size="small"
            className="grow"
            onPress={() => setStatus('open')}
          />
        </View>
      </Card>
    );
  }

  const isFromEarlierDay = action.date < getIstanbulDate(new Date());
  return (
    <Card variant="hero" className="gap-3">
      <Text role="heading" variant="small" weight="semibold" color="primary">
        {isFromEarlierDay ? t('action.earlier', { date: formatDate(action.date, language) }) : t('action.open')}
      </Text>
      <Text variant={action.text.length > MAX_HEADING_LENGTH ? 'body' : 'heading'} weight="semibold" color="inverse">
        {action.text}
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        <Button
          label={t(`action.buttons.${action.kind}`)}
          icon={ArrowUpRight}
          size="small"
          className="grow"
          onPress={() => router.navigate(action.target)}
        />
        <View className="grow flex-row gap-1.5">
          <Button
            label={t('action.markDone')}
            variant="inverse"
            size="small"
            className="grow"
            onPress={() => setStatus('done')}
          />
          <Button
            label={t('action.skip')}
            variant="inverse"
            size="small"
            className="grow"
            onPress={() => setStatus('skipped')}
          />
        </View>
      </View>
    </Card>
  );
});
