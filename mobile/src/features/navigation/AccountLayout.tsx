import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '../../services/session/SessionProvider';
import { AccountContext } from '../../services/session/useAccount';
import { SettingsEffects } from '../account/SettingsEffects';
import { PurchaseRecovery } from '../billing/PurchaseRecovery';
import { UpgradeSheet } from '../billing/UpgradeSheet';
import { CvPrefetcher } from '../cv-studio/CvPrefetcher';
import { AnswerUploader } from '../interview/AnswerUploader';
import { IncomingShareListener } from '../jobs/IncomingShareListener';
import { ReminderScheduler } from '../reminders/ReminderScheduler';
import { OfflinePrefetcher } from '../sync/OfflinePrefetcher';
import { renderScreenScope } from './renderScreenScope';
import { STACK_OPTIONS } from './stackOptions';

/** Guards the signed-in routes and runs the account's background work. */
export function AccountLayout(): ReactElement {
  const account = useSession((session) => session.account);
  if (!account) return <Redirect href="/welcome" />;
  return (
    <AccountContext key={account.userAtSignIn.id} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BottomSheetModalProvider>
          <Stack screenOptions={STACK_OPTIONS} screenLayout={renderScreenScope} />
          <UpgradeSheet />
          <PurchaseRecovery />
          <SettingsEffects />
          <OfflinePrefetcher />
          <CvPrefetcher />
          <AnswerUploader />
          <IncomingShareListener />
          <ReminderScheduler />
        </BottomSheetModalProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
