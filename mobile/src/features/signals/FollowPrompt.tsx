import Plus from 'lucide-react-native/icons/plus';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, InlineAlert } from '../../components/ui';
import { createNamedSuggestion } from './companySuggestions';
import { useFollowCompany } from './useFollowCompany';

/** Offers to follow `company`: as an alert above the feed, or as the empty state when `isFeedEmpty`. */
export function FollowPrompt({ company, isFeedEmpty }: { company: string; isFeedEmpty: boolean }): ReactElement {
  const { t } = useTranslation('signals');
  const followCompany = useFollowCompany();
  const content = { icon: Radar, title: company, message: t('follow.notFollowing') };
  const button = { label: t('follow.start'), onPress: () => followCompany(createNamedSuggestion(company)) };
  return isFeedEmpty ? (
    <EmptyState {...content}>
      <Button {...button} icon={Plus} />
    </EmptyState>
  ) : (
    <InlineAlert {...content} tone="tint">
      <Button {...button} variant="dark" size="small" className="grow" />
    </InlineAlert>
  );
}
