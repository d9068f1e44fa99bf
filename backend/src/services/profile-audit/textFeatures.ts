import { LANGUAGES, type Language } from '@kerteriz/shared/locale';
import { foldText, foldTextPreservingOffsets, splitWords } from '@kerteriz/shared/text';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { rankSkills } from '../coach/careerFacts.ts';
import { isFirstPerson } from '../coach/firstPerson.ts';
import { isQuantified } from '../cv-studio/scoring/quantification.ts';
import { PHRASES, termListSchema } from '../cv-studio/wording/lexicon.ts';
import { createTermMatcher, splitSentences } from '../cv-studio/wording/sentences.ts';
import { CUES } from '../jobs/cues.ts';
import { findKeywords, type Keyword } from '../keywords/index.ts';

/** What the checks measure in one section. */
export interface TextFeatures {
  text: string;
  /** Without repeats. */
  sentences: string[];
  /** The sentences that are neither a keyword list, a cliché nor a reaction. */
  ownSentences: string[];
  skills: Keyword[];
  cliches: string[];
  quantifiedSentenceCount: number;
  isFirstPerson: boolean;
}

const AUDIT_PHRASES = loadContent(
  'profile-audit/phrases.yaml',
  z.object({ emptyPhrases: termListSchema, contactInvitations: termListSchema, reactions: termListSchema }),
);
const CLICHES = [...AUDIT_PHRASES.emptyPhrases, ...LANGUAGES.flatMap((language) => PHRASES[language].cliches)];
/** Profile text is informal, so a sentence can start with a digit or in lower case. */
const LOOSE_BOUNDARY_PATTERN = /\n|(?<=\p{L}{5}[.!?]) /u;
const MAX_KEYWORD_SHARE = 0.6;

/** Returns the clichés in `text`, without one that is only part of another. */
export function findCliches(text: string): string[] {
  const cliches = CLICHES.filter(createTermMatcher(text));
  return cliches.filter((cliche) => !cliches.some((other) => other !== cliche && other.includes(cliche)));
}

export function hasRoleNoun(text: string): boolean {
  return CUES.names.roleNoun.test(foldTextPreservingOffsets(text));
}

export function hasContactInvitation(text: string): boolean {
  return /\S@\S/.test(text) || AUDIT_PHRASES.contactInvitations.some(createTermMatcher(text));
}

function isOwnSentence(sentence: string): boolean {
  if (sumBy(findKeywords(sentence), ({ start, end }) => end - start) > sentence.length * MAX_KEYWORD_SHARE)
    return false;
  if (AUDIT_PHRASES.reactions.some(createTermMatcher(sentence))) return false;
  return isQuantified(sentence) || findCliches(sentence).length === 0;
}

export function measureText(text: string, language: Language): TextFeatures {
  const sentences = uniqBy(text.split(LOOSE_BOUNDARY_PATTERN).flatMap(splitSentences), foldText).filter(
    (sentence) => splitWords(sentence).length > 0,
  );
  const ownSentences = sentences.filter(isOwnSentence);
  return {
    text,
    sentences,
    ownSentences,
    skills: rankSkills(sentences),
    cliches: findCliches(text),
    quantifiedSentenceCount: ownSentences.filter(isQuantified).length,
    isFirstPerson: ownSentences.some((sentence) => isFirstPerson(sentence, language)),
  };
}
