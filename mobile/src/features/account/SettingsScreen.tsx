import Constants from 'expo-constants';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineRow } from '../../components/OnlineRow';
import { Screen } from '../../components/Screen';
import { ListGroup, ListRow, Section, Text, type ScreenScrollView } from '../../components/ui';
import { useIsReadOnly, useUser } from '../../services/api/accountQueries';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LanguageRow } from './LanguageRow';
import { PhoneRow } from './PhoneRow';
import { PrivacySection } from './PrivacySection';
import { SignOutRow } from './SignOutRow';

function AccountSection(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { email, plan } = useUser();
  return (
    <Section title={t('settings.accountSection')}>
      <ListGroup>
        <ListRow icon={Mail} title={t('settings.email')} subtitle={email} />
        <PhoneRow />
        <ListRow
          icon={ClipboardList}
          title={t('settings.profile')}
          subtitle={t('settings.profileHint')}
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon={CreditCard}
          title={t('settings.plan')}
          subtitle={t(`common:plans.${plan}`)}
          onPress={() => router.push('/plan')}
        />
      </ListGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const isReadOnly = useIsReadOnly();
  const scrollRef = useRef<ScreenScrollView>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const scrollToBanner = (): void => scrollRef.current?.scrollTo({ y: 0, animated: false });
  return (
    <Screen title={t('settings.title')} scrollRef={scrollRef}>
      <AccountSection />
      <Section title={t('settings.appSection')}>
        <ListGroup>
          <LanguageRow />
          <ListRow
            icon={Bell}
            title={t('settings.notifications')}
            subtitle={t('settings.notificationsHint')}
            onPress={() => router.push('/settings/notifications')}
          />
        </ListGroup>
      </Section>
      <PrivacySection />
      <ListGroup>
        <SignOutRow />
        {!isReadOnly && (
          <OnlineRow
            icon={Trash}
            iconTone="danger"
            title={t('deletion.title')}
            titleColor="danger"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )}
      </ListGroup>
      <Text variant="caption" color="secondary" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <DeleteAccountSheet
        isOpen={isDeleteSheetOpen}
        onClose={() => setIsDeleteSheetOpen(false)}
        onRequested={scrollToBanner}
      />
    </Screen>
  );
}
