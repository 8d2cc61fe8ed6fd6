import type {ListRenderItem} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useHasStatusBanner} from '../../../features/sync/useHasStatusBanner';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import type {PagedQuery} from '../../../hooks/usePagedQuery';
import {NextPageFooter} from '../../common/NextPageFooter';
import {QueryContent} from '../../common/QueryContent';
import {StatusBanners} from '../../common/StatusBanners';
import {ScreenList} from '../../ui';

type Props<Item> = {
  query: PagedQuery<Item>;
  renderItem: ListRenderItem<Item>;
  emptyState: ReactNode;
};

export const PagedCardList = <Item extends {id: string}>({
  query,
  renderItem,
  emptyState,
}: Props<Item>): ReactElement => {
  const refreshProps = useSyncRefresh(query.refetch);
  const hasBanner = useHasStatusBanner();
  const items = query.data ?? [];
  const isStale = query.isError && items.length > 0;
  const queryState = (
    <QueryContent query={query}>
      {() => items.length === 0 && emptyState}
    </QueryContent>
  );
  const banners = (
    <>
      <StatusBanners />
      {isStale && queryState}
    </>
  );

  return (
    <ScreenList
      {...refreshProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.id}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={hasBanner || isStale ? banners : null}
      ListEmptyComponent={queryState}
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
};
