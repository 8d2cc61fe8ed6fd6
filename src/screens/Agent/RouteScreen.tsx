import Zap from 'lucide-react-native/icons/zap';
import {type FC, useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DoubleTapGuard} from '../../components/Agent/DoubleTapGuard';
import {LocationPrompt} from '../../components/Agent/LocationPrompt';
import {EmptyRoute} from '../../components/Agent/route/EmptyRoute';
import {RouteBanners} from '../../components/Agent/route/RouteBanners';
import {RouteHeader} from '../../components/Agent/route/RouteHeader';
import {RouteList} from '../../components/Agent/route/RouteList';
import {RouteMap} from '../../components/Agent/route/RouteMap';
import {StopRow} from '../../components/Agent/route/StopRow';
import {UndoBar} from '../../components/Agent/route/UndoBar';
import {StatusBanners} from '../../components/common/StatusBanners';
import {SyncBadge} from '../../components/common/SyncBadge';
import {
  Column,
  ListCard,
  Screen,
  showToast,
  SwitchRow,
  TabHeader,
} from '../../components/ui';
import {selectTodaySessionId} from '../../features/daySessions/selectors';
import {
  listRouteItems,
  type RouteFilter,
} from '../../features/route/routeFilters';
import {
  selectNextStop,
  selectRoute,
  selectSyncStatesByCustomerId,
} from '../../features/route/routeSelectors';
import type {RouteStop} from '../../features/route/routeStop';
import {useQuickCollect} from '../../features/route/useQuickCollect';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useFocusedSelector} from '../../hooks/useFocusedSelector';
import type {AgentTabProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';

export const RouteScreen: FC<AgentTabProps<'Route'>> = ({navigation}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const daySessionId = useAppSelector(selectTodaySessionId);
  const route = useFocusedSelector(selectRoute);
  const nextCustomerId = useFocusedSelector(selectNextStop)?.customer.id;
  const syncStates = useFocusedSelector(selectSyncStatesByCustomerId);
  const [filter, setFilter] = useState<RouteFilter>('all');
  const [typedQuery, setTypedQuery] = useState('');
  const [isMapChosen, setIsMapChosen] = useState(false);
  const query = useDeferredValue(typedQuery);
  const items = useMemo(
    () => listRouteItems(route, filter, query),
    [route, filter, query],
  );
  const isMapShown = isMapChosen && items.length > 0;

  const showError = useCallback(
    (error: unknown) => showToast(getErrorMessage(error), 'danger'),
    [getErrorMessage],
  );
  const {lastReceipt, ...quickCollect} = useQuickCollect(showError);
  const collectStop = quickCollect.isOn ? quickCollect.collectStop : undefined;
  const openVisit = useCallback(
    (customerId: string) =>
      navigation.navigate('Visit', {customerId, daySessionId}),
    [navigation, daySessionId],
  );
  const renderStop = useCallback(
    (stop: RouteStop) => (
      <StopRow
        stop={stop}
        isNext={stop.customer.id === nextCustomerId}
        syncState={syncStates.get(stop.customer.id)}
        onOpen={openVisit}
        onCollect={collectStop}
      />
    ),
    [nextCustomerId, syncStates, openVisit, collectStop],
  );

  if (route.stops.length === 0) {
    return (
      <Screen
        header={<TabHeader title={t('tabs.route')} actions={<SyncBadge />} />}>
        <StatusBanners />
        <EmptyRoute />
      </Screen>
    );
  }

  const header = (
    <RouteHeader
      route={route}
      query={typedQuery}
      filter={filter}
      isMapShown={isMapChosen}
      onChangeQuery={setTypedQuery}
      onChangeFilter={setFilter}
      onToggleMap={() => setIsMapChosen(!isMapChosen)}
    />
  );
  const listHeader = (
    <>
      <RouteBanners
        onCloseDay={() => navigation.navigate('Day', {section: 'close'})}
      />
      {quickCollect.isAvailable && (
        <ListCard>
          <SwitchRow
            icon={Zap}
            tone="brand"
            label={t('route.quickCollect')}
            description={t('route.quickCollectHint')}
            isOn={quickCollect.isOn}
            onChange={quickCollect.setIsOn}
          />
        </ListCard>
      )}
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <DoubleTapGuard
        isFlexible
        isEnabled={quickCollect.isOn}
        resetKey={lastReceipt?.entry.id}>
        {/* The hidden list keeps its layout, and with it its scroll position. */}
        <Column
          isFlexible
          aria-hidden={isMapShown}
          style={isMapShown && styles.hidden}>
          <RouteList
            items={items}
            filter={filter}
            query={query}
            nextCustomerId={nextCustomerId}
            // The keyboard leaves little room for search results.
            header={query ? null : listHeader}
            renderStop={renderStop}
          />
        </Column>
        {isMapShown && (
          <RouteMap
            items={items}
            nextCustomerId={nextCustomerId}
            renderStop={renderStop}
          />
        )}
        {lastReceipt && (
          <UndoBar
            receipt={lastReceipt}
            onOpenReceipt={() =>
              navigation.navigate('Receipt', {entryId: lastReceipt.entry.id})
            }
            onUndo={quickCollect.undoLast}
          />
        )}
      </DoubleTapGuard>
      {quickCollect.isOn && <LocationPrompt />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hidden: {position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none'},
});
