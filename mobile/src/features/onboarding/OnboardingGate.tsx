import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { ScreenLayout, Skeleton } from '../../components/ui';
import { useIsReadOnly } from '../../services/api/accountQueries';
import { useOnboardingProfile } from './queries';
import { useOnboardingDraft } from './useOnboardingDraft';

/**
 * Opens onboarding for a user who has not finished it. It awaits a request only when no profile is cached, and draws
 * the tabs if that request fails. A read-only account cannot save answers, so it also gets the tabs.
 */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const { data: profile, isLoading, isFetched } = useOnboardingProfile();
  const [draft] = useOnboardingDraft();
  const isReadOnly = useIsReadOnly();

  const isUnfinished = profile === null || draft?.step === 'cv' || draft?.step === 'result';
  if (isUnfinished && !isReadOnly) return <Redirect href="/onboarding" />;
  if (!isLoading || isFetched) return children;
  return (
    <ScreenLayout>
      <Skeleton />
    </ScreenLayout>
  );
}
