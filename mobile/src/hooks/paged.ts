import type { InfiniteData } from '@tanstack/react-query';

/** The rows of every page that has been loaded. */
export function itemsOf<Item>(list: InfiniteData<{ items: Item[] }> | undefined): Item[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}
