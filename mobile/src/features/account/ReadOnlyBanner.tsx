import { getDeletionDeadlines } from '@kerteriz/shared/account';
import { formatDate } from '@kerteriz/shared/locale';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { OnlineButton } from '../../components/OnlineButton';
import { InlineAlert, useToast } from '../../components/ui';
import { useLanguage } from '../../locales';
import { useUser } from '../../services/api/accountQueries';
import { useCancelDeletion } from './queries';

interface ReadOnlyBannerProps {
  /** Shows only the title, for a screen on which the banner cannot scroll away. */
  isCompact: boolean;
}

/** Gives the dates of a requested deletion, and cancels it while that is possible. */
export function ReadOnlyBanner({ isCompact }: ReadOnlyBannerProps): ReactElement | null {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const showToast = useToast();
  const { deletionRequestedAt } = useUser();
  const cancellation = useCancelDeletion(() => showToast(t('deletion.cancelled')));
  if (!deletionRequestedAt) return null;
  if (isCompact) return <InlineAlert icon={Lock} tone="danger" title={t('deletion.bannerTitle')} />;

  const { cancellationDeadline, completionDeadline } = getDeletionDeadlines(deletionRequestedAt);
  const isCancellable = new Date() < cancellationDeadline;
  const message = t(isCancellable ? 'deletion.bannerMessage' : 'deletion.bannerFinalMessage', {
    cancellationTime: formatDate(cancellationDeadline, language, 'dateTime'),
    completionDate: formatDate(completionDeadline, language),
  });
  return (
    <View className="gap-2">
      <InlineAlert icon={Lock} tone="danger" title={t('deletion.bannerTitle')} message={message}>
        {isCancellable && (
          <OnlineButton
            label={t('deletion.cancel')}
            variant="dark"
            size="small"
            className="grow"
            isLoading={cancellation.isPending}
            onPress={cancellation.run}
          />
        )}
      </InlineAlert>
      <ActionError action={cancellation} />
    </View>
  );
}
