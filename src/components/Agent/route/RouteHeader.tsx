import {formatCount} from '@dinavaravu/domain';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {type FC, memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  countStops,
  ROUTE_FILTERS,
  type RouteFilter,
} from '../../../features/route/routeFilters';
import type {Route} from '../../../features/route/routeSelectors';
import {SyncBadge} from '../../common/SyncBadge';
import {ChipRow, IconButton, SearchField, TabHeader} from '../../ui';

type Props = {
  route: Route;
  query: string;
  filter: RouteFilter;
  isMapShown: boolean;
  onChangeQuery: (query: string) => void;
  onChangeFilter: (filter: RouteFilter) => void;
  onToggleMap: () => void;
};

const FilterChips = memo(ChipRow<RouteFilter>);

export const RouteHeader: FC<Props> = ({
  route,
  query,
  filter,
  isMapShown,
  onChangeQuery,
  onChangeFilter,
  onToggleMap,
}) => {
  const {t} = useTranslation();
  const options = useMemo(
    () =>
      ROUTE_FILTERS.map(value => ({
        value,
        label:
          value === 'all'
            ? t('common.all')
            : `${t(`route.filter.${value}`)} ${formatCount(countStops(route, value))}`,
      })),
    [route, t],
  );
  const actions = (
    <>
      <SyncBadge />
      <IconButton
        icon={isMapShown ? List : MapIcon}
        label={t(isMapShown ? 'route.showList' : 'route.showMap')}
        onPress={onToggleMap}
      />
    </>
  );

  return (
    <TabHeader
      title={t('tabs.route')}
      subtitle={t('route.progress', {
        visited: route.visitedCount,
        total: route.stops.length,
      })}
      actions={actions}>
      <SearchField
        placeholder={t('route.search')}
        value={query}
        onChangeText={onChangeQuery}
      />
      <FilterChips
        label={t('route.filterLabel')}
        options={options}
        value={filter}
        onChange={onChangeFilter}
      />
    </TabHeader>
  );
};
