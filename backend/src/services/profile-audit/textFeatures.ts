import { LANGUAGES } from '@kerteriz/shared/locale';
import { foldText, foldTextPreservingOffsets, splitWords } from '@kerteriz/shared/text';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { findStatedSkills, rankSkills, type StatedSkill } from '../coach/statedSkills.ts';
import { rankResult } from '../cv-studio/fixes/resultRank.ts';
import { PHRASES } from '../cv-studio/wording/lexicon.ts';
import { createTermMatcher, splitSentences } from '../cv-studio/wording/sentences.ts';
import { CUES } from '../jobs/cues.ts';
import { findKeywords } from '../keywords/index.ts';
import { AUDIT_PHRASES } from './phrases.ts';

export interface Sentence {
  text: string;
  skills: StatedSkill[];
  cliches: string[];
  resultRank: number;
  /** False for a keyword list, a cliché, a reaction or a personal detail. */
  isSubstantive: boolean;
}

/** What the checks measure in one section. */
export interface TextFeatures {
  text: string;
  /** Without repeats. */
  sentences: Sentence[];
  substantiveSentences: Sentence[];
  skills: StatedSkill[];
  resultCount: number;
}

const CLICHES = [...AUDIT_PHRASES.emptyPhrases, ...LANGUAGES.flatMap((language) => PHRASES[language].cliches)];
const OFF_TOPIC_PHRASES = [...AUDIT_PHRASES.reactions, ...AUDIT_PHRASES.personalDetails];
/** Profile text is informal, so a sentence can start with a digit or in lower case. */
const LOOSE_BOUNDARY_PATTERN = /[\n|]| (?<=\p{L}{5}[.!?] )/u;
/** Matches "uzmanıyım", but not "uzmanlık" or "international". */
const ROLE_NOUN_PATTERN = new RegExp(`${CUES.names.roleNoun.source}(?:y?[iu]m)?\\b`);
const MAX_KEYWORD_SHARE = 0.6;

/** Returns the clichés in `text` with their suffixes, without one that is only part of another. */
export function findCliches(text: string): string[] {
  const cliches = CLICHES.filter(createTermMatcher(text));
  return cliches
    .filter((cliche) => !cliches.some((other) => other !== cliche && other.includes(cliche)))
    .map((cliche) => {
      const start = foldTextPreservingOffsets(text).indexOf(foldText(cliche));
      const suffix = start < 0 ? '' : /^\p{Ll}*/u.exec(text.slice(start + cliche.length))?.[0];
      return `${cliche}${suffix}`;
    });
}

export function hasRoleNoun(text: string): boolean {
  return ROLE_NOUN_PATTERN.test(foldText(text));
}

export function hasContactInvitation(text: string): boolean {
  return /\S@\S/.test(text) || AUDIT_PHRASES.contactInvitations.some(createTermMatcher(text));
}

function analyzeSentence(text: string): Sentence {
  const matches = findKeywords(text);
  const cliches = findCliches(text);
  const resultRank = rankResult(text);
  const isKeywordList = sumBy(matches, ({ start, end }) => end - start) > text.length * MAX_KEYWORD_SHARE;
  const isOffTopic = OFF_TOPIC_PHRASES.some(createTermMatcher(text));
  const isSubstantive = !isKeywordList && !isOffTopic && (resultRank > 0 || cliches.length === 0);
  return { text, skills: findStatedSkills(text, matches), cliches, resultRank, isSubstantive };
}

export function measureText(text: string): TextFeatures {
  const sentences = uniqBy(text.split(LOOSE_BOUNDARY_PATTERN).flatMap(splitSentences), foldText)
    .filter((sentence) => splitWords(sentence).length > 0)
    .map(analyzeSentence);
  const substantiveSentences = sentences.filter(({ isSubstantive }) => isSubstantive);
  return {
    text,
    sentences,
    substantiveSentences,
    skills: rankSkills(sentences.flatMap(({ skills }) => skills)),
    resultCount: substantiveSentences.filter(({ resultRank }) => resultRank > 0).length,
  };
}
