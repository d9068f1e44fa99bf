import { formatDate } from '@kerteriz/shared/locale';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../locales';
import { useHasFeature } from '../../services/api/accountQueries';
import { useMockSessions } from '../interview/queries';
import { useVoiceAllowance } from '../interview/useVoiceAllowance';
import { useApplications } from '../tracker/queries';
import { findNextInterview } from './nextInterview';

const DAYS_PER_WEEK = 7;

export interface InterviewPrompt {
  message: string;
  actionLabel: string;
  href: Href;
}

/** Returns what the interview card says and where its button leads. */
export function useInterviewPrompt(): InterviewPrompt {
  const { t } = useTranslation('coach', { keyPrefix: 'interview' });
  const language = useLanguage();
  const isUnlocked = useHasFeature('mockInterview');
  const { isOffered, usage, remainingCount } = useVoiceAllowance();
  const latestSession = useMockSessions().data?.items[0];
  const now = new Date();
  const interview = findNextInterview(useApplications().data ?? [], now);

  const formatDay = (date: Date): string => {
    const dayCount = differenceInCalendarDays(date, now);
    if (dayCount <= 1) return t(dayCount === 0 ? 'days.today' : 'days.tomorrow');
    return t('days.later', { date: formatDate(date, language, dayCount < DAYS_PER_WEEK ? 'weekday' : 'dayMonth') });
  };
  const message = interview
    ? t('upcoming', { company: interview.company, day: formatDay(interview.startsAt) })
    : t('message');
  const href: Href = interview ? `/interview?applicationId=${interview.applicationId}` : '/interview';

  if (!isUnlocked) return { message, href, actionLabel: t('preview') };
  if (latestSession?.score === null && !interview) {
    return { message: t('unfinished'), href: `/interview/${latestSession.id}`, actionLabel: t('resume') };
  }
  if (isOffered && usage && remainingCount === 0) {
    const limitMessage = t('atLimit', { date: formatDate(usage.resetDate, language) });
    return { message: interview ? `${message} ${limitMessage}` : limitMessage, href, actionLabel: t('startText') };
  }
  return { message, href, actionLabel: t('start') };
}
