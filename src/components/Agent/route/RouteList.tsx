import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {
  type FC,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isRouteStop,
  type RouteFilter,
  type RouteItem,
} from '../../../features/route/routeFilters';
import type {RouteStop} from '../../../features/route/routeStop';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {EmptyState, NoResultsState, ScreenList, SectionHeader} from '../../ui';

type Props = {
  items: RouteItem[];
  filter: RouteFilter;
  query: string;
  header: ReactElement;
  renderStop: (stop: RouteStop) => ReactElement;
};

const getItemKey = (item: RouteItem): string =>
  isRouteStop(item) ? item.customer.id : item.line.id;
const getItemType = (item: RouteItem): string =>
  isRouteStop(item) ? 'stop' : 'line';

export const RouteList: FC<Props> = ({
  items,
  filter,
  query,
  header,
  renderStop,
}) => {
  const {t} = useTranslation();
  const refreshProps = useSyncRefresh();
  const listRef = useRef<FlashListRef<RouteItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter, query]);

  const renderItem = useCallback<ListRenderItem<RouteItem>>(
    ({item}) =>
      isRouteStop(item) ? (
        renderStop(item)
      ) : (
        <SectionHeader
          variant="label"
          title={item.line.name}
          caption={t('route.lineProgress', {
            visited: item.visitedCount,
            total: item.stops.length,
          })}
        />
      ),
    [renderStop, t],
  );

  const emptyState =
    query || filter === 'all' ? (
      <NoResultsState />
    ) : (
      <EmptyState
        isCompact
        icon={ListChecks}
        title={t(`route.emptyFilter.${filter}`)}
        message={t('route.emptyFilterMessage')}
      />
    );

  return (
    <ScreenList
      {...refreshProps}
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      // The keyboard leaves little room for search results.
      ListHeaderComponent={query ? null : header}
      ListEmptyComponent={emptyState}
    />
  );
};
