import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

type Page<Item> = {items: Item[]; nextOffset: number | null};

type Identified = {id: string | number};

/** `data` holds the items of every loaded page. Pass `loadNextPage` to a list's `onEndReached`. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]> & {
  loadNextPage(): void;
};

/** A row that is added between two requests shifts the offsets, so a page can repeat items. */
function mergePages<Item extends Identified>({
  pages,
}: InfiniteData<Page<Item>>): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

export const usePagedQuery = <Item extends Identified>(
  queryKey: QueryKey,
  fetchPage: (offset: number) => Promise<Page<Item>>,
  options?: {subscribed: boolean},
): PagedQuery<Item> => {
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: lastPage => lastPage.nextOffset,
    select: mergePages<Item>,
  });
  return {
    ...query,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
  };
};
