import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';
import { createKeywordMatch, findKeywordsInTokens, type KeywordMatch } from './findKeywords.ts';
import { findSkill, findSkillOfVerb, listFirstWordStems } from './spellingIndex.ts';
import { CONJUNCTION_KEY, tokenizeText, type Token } from './tokens.ts';

const verbsByNounSchema = z.record(z.string(), z.array(z.string()));
const VERBS = loadContent(
  'keywords/verbs.yaml',
  z.object({ tr: verbsByNounSchema, en: verbsByNounSchema, vagueObjects: z.array(z.string()) }),
);
/** Words that may stand between a Turkish object and its verb. */
const FILLER_PATTERN = /^(?:surec|faaliyet|calismalar|operasyonlar|etkin$|duzenli$)/;
/** Agent nouns such as "yönetici" and "manager" name a person, not the work. */
const AGENT_NOUN_PATTERN =
  /^yonet(?:ici|men|meli[kg])|^gelistirici|^kontrolor|^tasarimci|^taraf|^managers?$|^management$/;

function createNounFinder(verbsByNoun: Record<string, string[]>): (token: Token) => string | undefined {
  const nounsByVerb = new Map(
    Object.entries(verbsByNoun).flatMap(([noun, verbs]) => verbs.map((verb) => [verb, noun])),
  );
  const pattern = new RegExp(`^(?:${[...nounsByVerb.keys()].join('|')})`);
  return ({ key }) => {
    const verb = pattern.exec(key)?.[0];
    return verb && !AGENT_NOUN_PATTERN.test(key) ? nounsByVerb.get(verb) : undefined;
  };
}

const findTurkishNoun = createNounFinder(VERBS.tr);
const findEnglishNoun = createNounFinder(VERBS.en);

function matchPhrase(text: string, verb: Token, noun: string, object: Token | undefined): KeywordMatch | undefined {
  if (!object) return undefined;
  const [start, end] = [Math.min(verb.start, object.start), Math.max(verb.end, object.end)];
  const spelling = listFirstWordStems(object.key)
    .filter((stem) => !VERBS.vagueObjects.includes(stem))
    .map((stem) => findSkill(stem, noun))
    .find(Boolean);
  if (!spelling || /[^\p{L} ]/u.test(text.slice(start, end))) return undefined;
  return createKeywordMatch({ spelling, start, end });
}

/** A Turkish verb follows its object ("siparişleri takip etmek"), and an English one precedes it. */
function findVerbPhrase(text: string, tokens: Token[], verb: Token, index: number): KeywordMatch | undefined {
  // Only the word that opens a bullet is surely a verb; a later "integrated" is often an adjective.
  const skill = index === 0 && findSkillOfVerb(verb.key);
  if (skill) return createKeywordMatch({ spelling: skill, start: verb.start, end: verb.end });
  const turkishNoun = findTurkishNoun(verb);
  if (turkishNoun) {
    const distance = FILLER_PATTERN.test(tokens[index - 1]?.key ?? '') ? 2 : 1;
    return matchPhrase(text, verb, turkishNoun, tokens[index - distance]);
  }
  const englishNoun = findEnglishNoun(verb);
  if (!englishNoun) return undefined;
  // The object is the first plural or last word after the verb: "campaigns" in "manage paid campaigns".
  const object = tokens.slice(index + 1, index + 4).find(({ key, end }, offset) => {
    const isLastWord = /^(?:[,.;]|$| (?:and|for|to|from|with|in)\b)/.test(text.slice(end, end + 6));
    return key !== CONJUNCTION_KEY && (key.endsWith('s') || (isLastWord && offset < 2));
  });
  return matchPhrase(text, verb, englishNoun, object);
}

/** Like `findKeywords`, and also finds skills written as a verb with its object. Those matches may overlap others. */
export function findKeywordsAndParaphrases(text: string): KeywordMatch[] {
  const tokens = tokenizeText(text);
  const matches = findKeywordsInTokens(text, tokens);
  const verbPhrases = tokens
    .map((token, index) => findVerbPhrase(text, tokens, token, index))
    .filter((phrase) => phrase !== undefined);
  if (verbPhrases.length === 0) return matches;

  const matchedKeywords = new Set(matches.map(({ keyword }) => keyword));
  const matchEnds = new Set(matches.map(({ end }) => end));
  const paraphrases = verbPhrases.filter(({ keyword, end }) => !matchedKeywords.has(keyword) && !matchEnds.has(end));
  return [...matches, ...paraphrases].sort((first, second) => first.start - second.start);
}
