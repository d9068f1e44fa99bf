import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '../services/connectivity';
import { colors } from '../theme';
import { ListRow, type ListRowProps } from './ui';

type ActionRowProps = ListRowProps & { isLoading?: boolean };

/** A list row that shows a spinner and ignores presses while its action runs. */
export function ActionRow({ isLoading, ...props }: ActionRowProps): ReactElement {
  if (!isLoading) return <ListRow {...props} />;
  return <ListRow {...props} disabled trailing={<ActivityIndicator aria-hidden color={colors.foreground} />} />;
}

/** An ActionRow that shows "Needs connection" offline. */
export function OnlineRow(props: ActionRowProps): ReactElement {
  const { t } = useTranslation();
  if (useIsOnline()) return <ActionRow {...props} />;
  return (
    <ActionRow {...props} disabled titleColor="secondary" subtitle={t('states.needsConnection')} trailing={null} />
  );
}
