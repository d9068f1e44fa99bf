import type { PostingKeyword } from '@kerteriz/shared/jobs';
import type { Language } from '@kerteriz/shared/locale';
import { detectLanguage, toLowerCase } from '@kerteriz/shared/text';
import { getKeyword, type Keyword } from '../keywords/index.ts';

function isCommonNoun({ category, label }: Keyword): boolean {
  return category === 'skill' || category === 'field' || / (legislation|regulations|law|standards)$/.test(label.en);
}

/** Returns a keyword as it reads inside a sentence in `language`: a skill in lower case, a name with its capitals. */
export function formatInlineTerm({ id, term }: PostingKeyword, language: Language): string {
  const keyword = getKeyword(id ?? '');
  if (keyword?.category === 'language') return keyword.label[language];
  if (!keyword || !isCommonNoun(keyword)) return term;

  const name = Object.values(keyword.label).includes(term) ? keyword.label[language] : term;
  return /^\p{Lu}[\p{Ll} -]+$/u.test(name) ? toLowerCase(name, detectLanguage(name, 'en')) : name;
}
