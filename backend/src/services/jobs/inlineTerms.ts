import type { PostingKeyword } from '@kerteriz/shared/jobs';
import { formatList, type Language } from '@kerteriz/shared/locale';
import { detectLanguage, toLowerCase } from '@kerteriz/shared/text';
import { getKeyword, type Keyword } from '../keywords/index.ts';

type Term = Pick<PostingKeyword, 'id' | 'term'>;

export const MAX_NAMED_TERM_COUNT = 3;

function isCommonNoun({ category, label }: Keyword): boolean {
  return category === 'skill' || category === 'field' || / (legislation|regulations|law|standards)$/.test(label.en);
}

/** Returns `term` as it reads inside a sentence: a skill in lower case, a name with its capitals. */
export function formatInlineTerm({ id, term }: Term, language: Language): string {
  const keyword = getKeyword(id ?? '');
  if (keyword?.category === 'language') return keyword.label[language];
  if (!keyword || !isCommonNoun(keyword) || !/^\p{Lu}[\p{Ll} -]+$/u.test(term)) return term;
  return toLowerCase(term, detectLanguage(term, 'en'));
}

/** Returns the label of `keyword` in `language`, as it reads inside a sentence. */
export function formatInlineLabel({ id, label }: Keyword, language: Language): string {
  return formatInlineTerm({ id, term: label[language] }, language);
}

/** Returns the first `groups` as a list, with a slash between the terms of a group: "bordro ve Logo/Netsis". */
export function formatTermGroups(groups: Term[][], language: Language): string {
  const texts = groups.slice(0, MAX_NAMED_TERM_COUNT).map((terms) =>
    terms
      .slice(0, MAX_NAMED_TERM_COUNT)
      .map((term) => formatInlineTerm(term, language))
      .join('/'),
  );
  return formatList(texts, language);
}
