import type { Language, Localized } from '@kerteriz/shared/locale';
import { englishInserter } from './englishInsertion.ts';
import { removeFinalPunctuation, splitTrailingNote } from './sentences.ts';
import { insertAdverbial, insertPercentChange } from './turkishAdverbials.ts';
import { insertQuantity } from './turkishQuantities.ts';

/** Each function takes a statement with no closing punctuation, and returns null when the result may be ungrammatical. */
interface Inserter {
  /** Puts the number of `phrase` on the statement's own use of the noun that `phrase` counts. */
  insertQuantity(statement: string, phrase: string): string | null;
  /** Opens a Turkish statement, or closes an English one, with `adverbial`. */
  insertAdverbial(statement: string, adverbial: string): string | null;
  /** Adds a `{value}` percentage to a verb of increase or decrease. */
  insertPercentChange(statement: string): string | null;
}

const INSERTERS: Localized<Inserter> = {
  tr: { insertQuantity, insertAdverbial, insertPercentChange },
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
