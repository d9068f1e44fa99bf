import { getKeyword } from '../keywords/index.ts';
import { CUES } from './cues.ts';
import { isGeneralSkill } from './keywordMatch.ts';

interface Mention {
  id: string | null;
  start: number;
  end: number;
}

const LIST_SEPARATOR_PATTERN = /^ ?[,/] ?$/;
const OR_SEPARATOR_PATTERN = /^,? (?:veya|ya ?da|ve ?\/ ?veya|or|and ?\/ ?or) $/;
const MAX_LIST_LENGTH = 12;
const CONTEXT_LENGTH = 20;

function canBeExample({ id }: Mention): boolean {
  const category = id ? getKeyword(id)?.category : 'tool';
  return (category === 'tool' || category === 'certificate') && !isGeneralSkill({ id });
}

function isExampleList(foldedText: string, list: Mention[]): boolean {
  const [start, end] = [list[0]?.start ?? 0, list.at(-1)?.end ?? 0];
  return (
    list.every(canBeExample) &&
    (CUES.clauses.examplesStart.test(foldedText.slice(Math.max(0, start - CONTEXT_LENGTH), start)) ||
      CUES.clauses.examplesEnd.test(foldedText.slice(end, end + CONTEXT_LENGTH)))
  );
}

/** Returns the lists of `mentions` of which one item is sufficient: "Logo, Mikro veya Netsis" and "Jira, Trello gibi". */
export function findAlternativeLists<Item extends Mention>(foldedText: string, mentions: Item[]): Item[][] {
  const lists: { items: Item[]; hasOr: boolean }[] = [];
  for (const mention of mentions) {
    const list = lists.at(-1);
    const separator = foldedText.slice(list?.items.at(-1)?.end, mention.start);
    const isOr = OR_SEPARATOR_PATTERN.test(separator);
    if (list && (isOr || (!list.hasOr && LIST_SEPARATOR_PATTERN.test(separator)))) {
      list.items.push(mention);
      list.hasOr = isOr;
    } else {
      lists.push({ items: [mention], hasOr: false });
    }
  }
  return lists
    .filter(({ items }) => items.length > 1 && items.length <= MAX_LIST_LENGTH)
    .filter(({ items, hasOr }) => hasOr || isExampleList(foldedText, items))
    .map(({ items }) => items);
}
