import find from 'lodash/find.js';
import findLast from 'lodash/findLast.js';
import partition from 'lodash/partition.js';
import { hasClassOf, supportsTerm } from '../concepts.ts';
import type { Evidence } from '../evidence.ts';
import type { InventedFact } from '../inventedFact.ts';
import { selectTopicTerms, type Clause, type Sentence } from '../sentences.ts';
import { hasGroup, type Term } from '../terms.ts';

/** The levels that apply to a list item. */
interface ItemLevels {
  levels: Term[];
  /** False for a neighbour's level across a comma, as for `SQL` in `advanced Excel, SQL`. */
  isCertain: boolean;
}

const MAX_ITEM_TERM_COUNT = 3;

function isLevel(term: Term): boolean {
  return hasGroup(term, 'level');
}

function hasLevel({ terms }: Clause): boolean {
  return terms.some(isLevel);
}

function selectLevels({ terms }: Clause): Term[] {
  return terms.filter(isLevel);
}

/** A verb or a general word, such as `writing`, is a skill only where the item has no other. */
function selectSkills(clause: Clause): Term[] {
  const [generalTerms, specificTerms] = partition(selectTopicTerms(clause), (term) => term.isGeneral || term.isVerb);
  return specificTerms.length > 0 ? specificTerms : generalTerms;
}

/** Returns true for `advanced Excel`, whose level extends to later items, and false for `Excel (advanced)`. */
function startsWithLevel(clause: Clause): boolean {
  return (selectLevels(clause)[0]?.start ?? 0) < (selectTopicTerms(clause).at(-1)?.start ?? -1);
}

function getItemLevels({ text, clauses }: Sentence, skill: Term): ItemLevels {
  const index = clauses.findIndex(({ terms }) => terms.includes(skill));
  const previous = findLast(clauses, hasLevel, index);
  const next = find(clauses, hasLevel, index);
  const isListItem = previous === next || (clauses[index]?.terms.length ?? 0) <= MAX_ITEM_TERM_COUNT;
  const sources = [
    previous && (previous === next || startsWithLevel(previous)) ? previous : [],
    next && !startsWithLevel(next) ? next : [],
  ].flat();
  const getTextBetween = ({ start }: Term): string =>
    text.slice(Math.min(start, skill.start), Math.max(start, skill.start));
  const levels = sources.flatMap(selectLevels).filter((level) => !getTextBetween(level).includes(';'));
  const isJoined = (level: Term): boolean => !getTextBetween(level).includes(',');
  return isListItem && levels.some(isJoined)
    ? { levels: levels.filter(isJoined), isCertain: true }
    : { levels, isCertain: false };
}

/** A level that stands alone, such as `C1` in `English: fluent, C1`, can belong to any item. */
function listUnattachedLevels({ clauses }: Sentence): Term[] {
  return clauses.filter((clause) => hasLevel(clause) && selectSkills(clause).length === 0).flatMap(selectLevels);
}

function hasLevelInEvidence(skill: Term, level: Term, isCertain: boolean, evidence: Evidence): boolean {
  return evidence.findMentions(skill).some(({ term, sentence }) => {
    const source = getItemLevels(sentence, term);
    const isStated = [...source.levels, ...listUnattachedLevels(sentence)].some((other) => supportsTerm(other, level));
    return isStated || (!isCertain && !source.isCertain);
  });
}

/** Returns true when the evidence gives `skill` a level that `rewrite` omits. */
function losesOwnLevel(skill: Term, rewrite: Sentence, evidence: Evidence): boolean {
  return evidence.findMentions(skill).every(({ term, sentence }) => {
    const { levels, isCertain } = getItemLevels(sentence, term);
    return isCertain && !levels.some((level) => rewrite.terms.some((kept) => supportsTerm(level, kept)));
  });
}

/** Finds a level that moves or extends to another item: `B2 English and German` from `English (B2), German (A2)`. */
export function findMovedLevels(sentence: Sentence, evidence: Evidence): InventedFact[] {
  if (!hasLevel(sentence)) return [];
  return sentence.clauses.flatMap((clause) => {
    const skills = selectSkills(clause).filter((skill) => evidence.findMentions(skill).length > 0);
    if (!skills[0]) return [];
    const { levels, isCertain } = getItemLevels(sentence, skills[0]);
    const losesLevel = skills.some((skill) => losesOwnLevel(skill, sentence, evidence));
    return levels
      .filter((level) => hasClassOf(evidence.concepts, level))
      .filter(
        (level) =>
          losesLevel ||
          !selectTopicTerms(clause).some((skill) => hasLevelInEvidence(skill, level, isCertain, evidence)),
      )
      .map(({ text }) => ({ category: 'credential', text }));
  });
}
