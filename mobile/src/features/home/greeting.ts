import { findPersonName, type CvLine } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import { toLowerCase } from '@kerteriz/shared/text';

export function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** Returns the first word of the CV's name that is not a title or an initial, without all-capitals styling. */
export function findFirstName(lines: CvLine[], cvLanguage: Language): string | undefined {
  const firstName = findPersonName(lines)
    ?.split(' ')
    .find((word) => !word.endsWith('.'));
  return firstName && firstName.charAt(0) + toLowerCase(firstName.slice(1), cvLanguage);
}
