import { foldText } from '@kerteriz/shared/text';
import orderBy from 'lodash/orderBy.js';
import type { PostingMatcher } from './relevance.ts';

const MIN_LIST_LENGTH = 3;
const LIST_LABEL_PATTERN = /^[^:,]{1,40}: */;
const LIST_SEPARATOR_PATTERN = / ?[,;|·•] (?![^()]{0,200}\))/;
/** Folded words at either end of a list that apply to all of its items. */
const SHARED_WORDS_PATTERN =
  /^(?:temel|baslangic|basic|beginner) |^[^,]*(?:knowledge|familiar|proficien|experience|skilled)\w* (?:of|with|in) |(?:[iu]yorum|sahibim|hakimim)$/;

/** Returns a skill list with the posting's skills first. A label and anything in parentheses stay in position. */
export function sortSkillList(text: string, findMatches: PostingMatcher): string {
  const label = LIST_LABEL_PATTERN.exec(text)?.[0] ?? '';
  const list = text.slice(label.length).replace(/\.$/, '');
  const separators = new Set(list.match(new RegExp(LIST_SEPARATOR_PATTERN, 'g')));
  // Mixed separators, a second label or a second sentence mean groups, whose items must stay together.
  if (separators.size !== 1 || /: |\. /.test(list)) return text;
  if (SHARED_WORDS_PATTERN.test(foldText(list))) return text;

  const items = list.split(LIST_SEPARATOR_PATTERN);
  if (items.length < MIN_LIST_LENGTH || / (ve|and) /.test(` ${items.at(-1)}`)) return text;
  const sortedItems = orderBy(items, (item) => findMatches(item).length > 0, 'desc');
  return label + sortedItems.join([...separators].join()) + text.slice(label.length + list.length);
}
