import { formatLira, type Language } from '@kerteriz/shared/locale';
import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import compact from 'lodash/compact.js';
import { SCRIPT_TEXTS } from '../../locales/negotiationScripts.ts';
import type { NegotiationInput } from './negotiationInput.ts';
import type { Strategy } from './strategy.ts';

export interface ScriptInput extends NegotiationInput {
  strategy: Strategy;
  profile: OnboardingAnswers | undefined;
  language: Language;
}

/** The passages that the e-mail and the call are both assembled from. */
export interface ScriptParts {
  subject: string;
  opening: string;
  /** Empty when no figure supports the ask. */
  payArgument: string;
  ask: string;
  meetingRequest: string;
  objections: { title: string; text: string }[];
  closing: string;
}

export function joinSentences(sentences: (string | false | undefined)[]): string {
  return compact(sentences).join(' ');
}

/** Returns undefined when quoting the band would argue against the opening ask. */
export function findMarketArgument({ offer, strategy, language }: ScriptInput): string | undefined {
  const { low, typical, high } = offer.band.net;
  if (offer.averageMonthlyNet >= typical || strategy.opening.averageMonthlyNet > high) return undefined;
  return SCRIPT_TEXTS[language].market(formatLira(low, language), formatLira(high, language));
}
