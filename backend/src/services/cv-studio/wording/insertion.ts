import type { Language, Localized } from '@kerteriz/shared/locale';
import { englishInserter } from './englishInsertion.ts';
import { removeFinalPunctuation, splitTrailingNote } from './sentences.ts';
import { appendClause, insertAdverbial, insertPercentChange } from './turkishAdverbials.ts';
import { insertQuantity } from './turkishQuantities.ts';

/** Each function takes a statement with no closing punctuation, and returns null when the result may be ungrammatical. */
export interface Inserter {
  /** Separates the clauses that follow the main one. A Turkish main clause comes last. */
  splitMainClause(statement: string): [mainClause: string, rest: string];
  /** Puts the number of `phrase` on the statement's own use of the noun that `phrase` counts, or of a synonym. */
  insertQuantity(statement: string, phrase: string, synonyms: string[]): string | null;
  /** Opens a Turkish statement, or closes an English one, with `adverbial`. */
  insertAdverbial(statement: string, adverbial: string): string | null;
  /** Adds `clause`, whose subject is the writer, to a statement that has the same subject. */
  appendClause(statement: string, clause: string): string | null;
  /** Adds a `{value}` percentage to a verb of increase or decrease. */
  insertPercentChange(statement: string): string | null;
}

const INSERTERS: Localized<Inserter> = {
  tr: {
    splitMainClause: (statement) => [statement, ''],
    insertQuantity,
    insertAdverbial,
    appendClause,
    insertPercentChange,
  },
  en: englishInserter,
};

/** Applies `insert` to the statement of `sentence`, and restores its closing parenthesis and period. */
export function insertIntoSentence(
  sentence: string,
  language: Language,
  insert: (inserter: Inserter, statement: string) => string | null,
): string | null {
  const [statement, note] = splitTrailingNote(removeFinalPunctuation(sentence));
  const newStatement = insert(INSERTERS[language], statement);
  return newStatement && `${newStatement}${note}.`;
}
