import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../services/api/accountQueries';
import { useIsOnline } from '../services/connectivity';
import { Button, type ButtonProps } from './ui';

/** A button that shows "Needs connection" offline. */
export function OnlineButton(props: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? (
    <Button {...props} />
  ) : (
    <Button {...props} label={t('states.needsConnection')} icon={CloudOff} isDisabled />
  );
}

/** An OnlineButton for an action that stores something, so it is also disabled while the account is read-only. */
export function CoachButton(props: ButtonProps): ReactElement {
  return useIsReadOnly() ? <Button {...props} icon={Lock} isDisabled /> : <OnlineButton {...props} />;
}
