import type { Language } from '@kerteriz/shared/locale';
import type { Scripts } from '@kerteriz/shared/negotiation';
import compact from 'lodash/compact.js';
import { SCRIPT_TEXTS } from '../../locales/negotiationScripts.ts';
import { buildOfferScriptParts } from './offerScript.ts';
import { buildRaiseScriptParts } from './raiseScript.ts';
import type { ScriptInput } from './scriptParts.ts';

export interface CvFacts {
  name: string | undefined;
  language: Language;
  achievements: string[];
}

function findAchievementGap(cv: CvFacts | undefined, language: Language): Scripts['achievementGap'] {
  if (!cv) return 'no_cv';
  if (cv.achievements.length === 0) return 'no_results';
  return cv.language === language ? null : 'other_language';
}

function describeTrackRecord({ offer, profile, language }: ScriptInput, achievements: string[]): string {
  const texts = SCRIPT_TEXTS[language];
  if (achievements.length > 0) return [texts.results, ...achievements.map((text) => `• ${text}`)].join('\n');
  return offer.kind === 'offer' && profile?.yearsExp ? texts.experience(profile.yearsExp) : '';
}

export function buildScripts(input: ScriptInput, cv: CvFacts | undefined): Scripts {
  const { greeting, signOff, titles } = SCRIPT_TEXTS[input.language];
  const parts = input.offer.kind === 'raise' ? buildRaiseScriptParts(input) : buildOfferScriptParts(input);
  const achievementGap = findAchievementGap(cv, input.language);
  const trackRecord = describeTrackRecord(input, cv && !achievementGap ? cv.achievements : []);
  const reasons = compact([trackRecord, parts.payArgument]);
  const signature = compact([signOff, cv?.name]).join('\n');
  const callSections = [
    { title: titles.opening, text: parts.opening },
    { title: titles.reasons, text: reasons.join('\n') },
    { title: titles.ask, text: parts.ask },
    ...parts.objections,
    { title: titles.closing, text: parts.closing },
  ];
  return {
    email: [parts.subject, greeting, parts.opening, ...reasons, parts.ask, parts.meetingRequest, signature].join(
      '\n\n',
    ),
    callSections: callSections.filter(({ text }) => text !== ''),
    achievementGap,
  };
}
