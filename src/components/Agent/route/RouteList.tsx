import type {FlashListRef, ListRenderItem} from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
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
  nextCustomerId?: string;
  header: ReactElement | null;
  renderStop: (stop: RouteStop) => ReactElement;
};

const FIRST_SCREEN_ITEM_COUNT = 4;

const getItemKey = (item: RouteItem): string =>
  isRouteStop(item) ? item.customer.id : item.line.id;
const getItemType = (item: RouteItem): string =>
  isRouteStop(item) ? 'stop' : 'line';

/** Opens at the next stop, and returns to the top when the filter or the query changes. */
export const RouteList = memo<Props>(
  ({items, filter, query, nextCustomerId, header, renderStop}) => {
    const {t} = useTranslation();
    const refreshProps = useSyncRefresh();
    const listRef = useRef<FlashListRef<RouteItem>>(null);

    const shownCriteria = useRef({filter, query});
    const [initialScrollIndex] = useState(() => {
      const nextIndex = items.findIndex(
        item => getItemKey(item) === nextCustomerId,
      );
      return nextIndex > FIRST_SCREEN_ITEM_COUNT ? nextIndex - 1 : undefined;
    });

    useEffect(() => {
      if (!shallowEqual(shownCriteria.current, {filter, query})) {
        shownCriteria.current = {filter, query};
        listRef.current?.scrollToOffset({offset: 0, animated: false});
      }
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
        initialScrollIndex={initialScrollIndex}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    );
  },
);
