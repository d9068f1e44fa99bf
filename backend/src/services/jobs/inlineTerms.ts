import type { PostingKeyword } from '@kerteriz/shared/jobs';
import { formatList, type Language } from '@kerteriz/shared/locale';
import { toLowerCase } from '@kerteriz/shared/text';
import { getKeyword, type Keyword } from '../keywords/index.ts';

type Term = Pick<PostingKeyword, 'id' | 'term'>;

export const MAX_NAMED_TERM_COUNT = 3;

function isCommonNoun({ category, label }: Keyword): boolean {
  return category === 'skill' || category === 'field' || / (legislation|regulations|law|standards)$/.test(label.en);
}

/** Returns the label of `keyword` as it reads inside a sentence: a skill in lower case, a name with its capitals. */
export function formatInlineLabel(keyword: Keyword, language: Language): string {
  const { label } = keyword;
  const text = label[language];
  const isLowerCase = isCommonNoun(keyword) && /^\p{Lu}\P{Lu}+$/u.test(text);
  return isLowerCase ? toLowerCase(text, label.tr === label.en ? 'en' : language) : text;
}

/** Returns a posting's keyword for a sentence in `language`. A name or an acronym keeps the posting's spelling. */
export function formatInlineTerm({ id, term }: Term, language: Language): string {
  const keyword = getKeyword(id ?? '');
  const isTranslatable =
    keyword && (keyword.category === 'language' || (isCommonNoun(keyword) && /\p{Ll}/u.test(term)));
  return isTranslatable ? formatInlineLabel(keyword, language) : term;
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
