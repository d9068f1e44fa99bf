import { findKeywords } from '../../keywords/index.ts';
import type { Alignment } from '../alignment/alignSentence.ts';
import type { Word } from '../alignment/words.ts';
import { WORD_LISTS } from '../wordLists.ts';
import { hasGroup, hasStemIn, type Term } from '../terms.ts';

const { creationVerbs, givingVerbs, takingVerbs, learnerVerbs, trainingNouns } = WORD_LISTS;
const GRADUATION_PATTERN = /^(graduat|mezun)/;
const COMPLETION_PATTERN = /^(graduat|complet|finish|degree|mezun|tamamla|bitir|diploma|derece)/;
const STUDY_PATTERN = /^(stud(y|ied)|attend|okud|egitim|ogrenim)/;

function includesAny(stems: Set<string>, words: Word[]): boolean {
  return words.some((word) => hasStemIn(stems, word));
}

/** Returns the phrase after an English verb, and the words on both sides of a Turkish one: `aldığım dersler`. */
function listObjectWords({ previous, next, sentence }: Word): Word[] {
  return sentence.language === 'en' ? (next?.phrase ?? []) : [previous ?? [], next ?? []].flat();
}

/** Returns true for a line that names a course with no learner and no work of the user: `Seminar on Incoterms`. */
function namesOnlyCourse(words: Word[]): boolean {
  return words.every(({ term, isVerb, inflection, separator, figure }) => {
    if (!term) return figure?.countedTerms.length === 0 || figure?.unit !== 'count';
    if (hasGroup(term, 'pending') || hasStemIn(trainingNouns, term)) return true;
    return (
      !isVerb &&
      inflection !== 'dative' &&
      !/\b(for|to|icin|yonelik)\b/.test(separator) &&
      !hasGroup(term, 'title', 'staff')
    );
  });
}

/** Returns true for `gave feedback` from `received feedback`, and `gave a seminar` from the name of a seminar. */
function becomesGiver(word: Word, { sourceWords, counterparts }: Alignment): boolean {
  if (!hasStemIn(givingVerbs, word) || includesAny(givingVerbs, sourceWords)) return false;
  const objects = listObjectWords(word).flatMap((object) => counterparts.get(object) ?? []);
  const isTaken = sourceWords.some(
    (verb) =>
      hasStemIn(takingVerbs, verb) &&
      verb.term?.stemsByWord.length === 1 &&
      !counterparts.has(verb) &&
      listObjectWords(verb).some((object) => objects.includes(object)),
  );
  return isTaken || (includesAny(trainingNouns, objects) && namesOnlyCourse(sourceWords));
}

function isToolName({ text }: Term): boolean {
  return findKeywords(text).some(
    ({ keyword, term }) => keyword.category === 'tool' && term === keyword.label.en && /\p{Ll}/u.test(term),
  );
}

/** Returns true for `built Jira` from `set up Jira`. */
function becomesCreator(word: Word, { sourceWords }: Alignment): boolean {
  if (!hasStemIn(creationVerbs, word) || includesAny(creationVerbs, sourceWords)) return false;
  const object = word.sentence.language === 'en' ? word.next?.phrase.at(-1) : word.previous;
  return word.sentence.actions.some(
    ({ verb, heads }) => verb === word.term && heads.some((head) => head === object?.term && isToolName(head)),
  );
}

/** Returns true for `mezunuyum` from `lisans eğitimi aldım`. */
function becomesGraduate({ key }: Word, { sourceWords }: Alignment): boolean {
  return (
    GRADUATION_PATTERN.test(key) &&
    includesAny(learnerVerbs, sourceWords) &&
    sourceWords.some((source) => STUDY_PATTERN.test(source.key)) &&
    !sourceWords.some((source) => COMPLETION_PATTERN.test(source.key))
  );
}

const VERB_CHANGES = [becomesGiver, becomesCreator, becomesGraduate];

/** Finds a neutral word or a synonym that claims more with this object than the source does. */
export function findChangedVerbs(alignment: Alignment): Word[] {
  return alignment.words.filter((word) => VERB_CHANGES.some((changesVerb) => changesVerb(word, alignment)));
}
