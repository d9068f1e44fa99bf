import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '../../services/session/SessionProvider';
import { STACK_OPTIONS } from './stackOptions';

export function SignedOutLayout(): ReactElement {
  const account = useSession((session) => session.account);
  return account ? <Redirect href="/" /> : <Stack screenOptions={STACK_OPTIONS} />;
}
