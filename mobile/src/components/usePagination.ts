import { useState } from 'react';

const PAGE_SIZE = 20;

interface Pagination<Item> {
  visibleItems: Item[];
  /** Undefined when every item is visible. */
  showNextPage: (() => void) | undefined;
}

/** Limits a list that is not virtualized to its first pages. */
export function usePagination<Item>(items: Item[]): Pagination<Item> {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    showNextPage: items.length > visibleCount ? () => setVisibleCount(visibleCount + PAGE_SIZE) : undefined,
  };
}
