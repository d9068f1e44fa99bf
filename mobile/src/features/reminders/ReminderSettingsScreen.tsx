import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Compass from 'lucide-react-native/icons/compass';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TimestampField } from '../../components/forms';
import { Screen } from '../../components/Screen';
import { Button, Card, InlineAlert, ListGroup, LogoMark, SwitchRow, Text } from '../../components/ui';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderSettings } from './useReminderSettings';

const SWITCHES = [
  { name: 'interviews', icon: CalendarClock },
  { name: 'deadlines', icon: Hourglass },
  { name: 'daily', icon: Compass },
] as const;

function LockScreenPreview(): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <Card variant="hero" className="gap-3">
      <Text variant="small" weight="medium" color="primary">
        {t('preview.title')}
      </Text>
      <View className="flex-row items-center gap-3 rounded-input bg-background p-3">
        <LogoMark size={36} />
        <View className="flex-1">
          <Text variant="small" weight="semibold">
            Kerteriz
          </Text>
          <Text variant="small">{t('messages.interview')}</Text>
        </View>
      </View>
      <Text variant="small" color="inverse-secondary">
        {t('preview.note')}
      </Text>
    </Card>
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const [settings, changeSettings] = useReminderSettings();
  const [permission] = useNotificationPermission();
  return (
    <Screen title={t('title')}>
      {permission === 'denied' && (
        <InlineAlert icon={BellOff} title={t('denied.title')} message={t('denied.message')}>
          <Button
            label={t('denied.openSettings')}
            variant="dark"
            size="small"
            className="grow"
            onPress={openSettings}
          />
        </InlineAlert>
      )}
      <ListGroup>
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.subtitle`)}
            isOn={settings[name]}
            onChange={(isOn) => changeSettings({ [name]: isOn })}
          />
        ))}
      </ListGroup>
      {settings.daily && (
        <TimestampField
          mode="time"
          label={t('daily.time')}
          value={new Date(new Date().setHours(settings.dailyTime.hour, settings.dailyTime.minute))}
          onChange={(time) => changeSettings({ dailyTime: { hour: time.getHours(), minute: time.getMinutes() } })}
        />
      )}
      <LockScreenPreview />
    </Screen>
  );
}
