import type {ListRenderItem} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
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
}: Props<Item>): ReactElement => (
  <ScreenList
    {...useSyncRefresh(query.refetch)}
    data={query.data ?? []}
    renderItem={renderItem}
    keyExtractor={item => item.id}
    onEndReached={query.loadNextPage}
    ListHeaderComponent={
      <>
        <StatusBanners />
        <QueryContent query={query}>
          {items => items.length === 0 && emptyState}
        </QueryContent>
      </>
    }
    ListFooterComponent={<NextPageFooter query={query} />}
  />
);
