import { MAX_MONTHLY_BAND_RECALCULATIONS, type OnboardingProfile } from '@kerteriz/shared/onboarding';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAlert } from '../../components/ui';
import { useLanguage } from '../../locales';
import { formatBandQuery } from '../pay/careerChoices';

/** Draws nothing while edited answers still recalculate the band. */
export function BandLimitAlert({ profile }: { profile: OnboardingProfile }): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const language = useLanguage();
  if (profile.remainingBandRecalculations > 0) return null;
  return (
    <InlineAlert
      icon={CalendarClock}
      tone="info"
      title={t('profile.limitTitle', { limit: MAX_MONTHLY_BAND_RECALCULATIONS })}
      message={t('profile.limitMessage', { band: formatBandQuery(profile.payBand, language) })}
    />
  );
}
