interface Span {
  start: number;
  end: number;
}

const LIST_SEPARATOR_PATTERN = /^ ?[,/] ?$/;
const OR_SEPARATOR_PATTERN = /^,? (?:veya|ya ?da|ve ?\/ ?veya|or|and ?\/ ?or) $/;
const MAX_LIST_LENGTH = 12;

/** Returns the lists of `spans` of which any one item will do, such as "Logo, Mikro veya Netsis". */
export function findAlternativeLists<Item extends Span>(foldedText: string, spans: Item[]): Item[][] {
  const lists = new Set<Item[]>();
  let list: Item[] = [];
  for (const span of spans) {
    const separator = foldedText.slice(list.at(-1)?.end, span.start);
    if (OR_SEPARATOR_PATTERN.test(separator)) lists.add(list);
    else if (lists.has(list) || !LIST_SEPARATOR_PATTERN.test(separator)) list = [];
    list.push(span);
  }
  return [...lists].filter(({ length }) => length <= MAX_LIST_LENGTH);
}
