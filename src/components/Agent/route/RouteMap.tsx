import {formatCount, getCoordinates} from '@dinavaravu/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type FC, type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectRouteNumbersById} from '../../../features/records/customerSelectors';
import {listMappedStops} from '../../../features/route/listMappedStops';
import {
  isRouteStop,
  type RouteItem,
} from '../../../features/route/routeFilters';
import type {RouteStop} from '../../../features/route/routeStop';
import {useServices} from '../../../hooks/useServices';
import type {MapMarker} from '../../../services/map';
import {useAppSelector} from '../../../store/hooks';
import {colors, radii, shadows, spacing, tones} from '../../../theme';
import {Badge} from '../../ui';

/** The map opens on this many stops to each side, because a whole route's pins cover each other. */
const NEARBY_STOP_COUNT = 6;

const PIN_COLORS = {
  selected: {backgroundColor: colors.brand, labelColor: colors.text},
  pending: {backgroundColor: colors.summary, labelColor: colors.textInverse},
  collected: {
    backgroundColor: tones.success.text,
    labelColor: colors.textInverse,
  },
  skipped: {backgroundColor: tones.danger.tint, labelColor: tones.danger.text},
};

type Props = {
  items: RouteItem[];
  nextCustomerId?: string;
  renderStop: (stop: RouteStop) => ReactElement;
};

export const RouteMap: FC<Props> = ({items, nextCustomerId, renderStop}) => {
  const {t} = useTranslation();
  const {MapView} = useServices().map;
  const routeNumbersById = useAppSelector(selectRouteNumbersById);
  const [pressedId, setPressedId] = useState<string>();
  const stops = useMemo(() => items.filter(isRouteStop), [items]);
  const startIndex = Math.max(
    stops.findIndex(({customer}) => customer.id === nextCustomerId),
    0,
  );
  const selectedStop =
    stops.find(({customer}) => customer.id === pressedId) ?? stops[startIndex];

  const mappedStops = useMemo(
    () => listMappedStops(stops, startIndex),
    [stops, startIndex],
  );
  const markers = useMemo(
    () =>
      mappedStops.flatMap((stop): MapMarker | [] => {
        const {customer, status} = stop;
        const coordinates = getCoordinates(customer);
        return coordinates
          ? {
              ...coordinates,
              ...PIN_COLORS[stop === selectedStop ? 'selected' : status],
              id: customer.id,
              isRaised: stop === selectedStop,
              label: String(routeNumbersById.get(customer.id) ?? ''),
              title: `${customer.name}, ${t(`route.filter.${status}`)}`,
            }
          : [];
      }),
    [mappedStops, selectedStop, routeNumbersById, t],
  );
  const nearbyPositions = stops
    .slice(
      Math.max(startIndex - NEARBY_STOP_COUNT, 0),
      startIndex + NEARBY_STOP_COUNT + 1,
    )
    .flatMap(({customer}) => getCoordinates(customer) ?? []);
  const unpinnedCount = mappedStops.length - markers.length;

  return (
    <View style={styles.container}>
      <View style={styles.map}>
        {/* The key moves the viewport along with the next stop or the first search result. */}
        <MapView
          key={stops[startIndex]?.customer.id}
          markers={markers}
          initialPositions={
            nearbyPositions.length > 0 ? nearbyPositions : markers
          }
          onMarkerPress={setPressedId}
        />
      </View>
      <View style={styles.notices}>
        {mappedStops.length < stops.length && (
          <View style={styles.notice}>
            <Badge
              tone="plain"
              label={t('route.mapLimit', {
                shown: formatCount(mappedStops.length),
                total: formatCount(stops.length),
              })}
            />
          </View>
        )}
        {unpinnedCount > 0 && (
          <View style={styles.notice}>
            <Badge
              tone="plain"
              icon={MapPinOff}
              label={t('route.unpinned', {count: unpinnedCount})}
            />
          </View>
        )}
      </View>
      {selectedStop && (
        <View style={styles.card}>{renderStop(selectedStop)}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  // The map continues under the rounded corners of the header.
  map: {flex: 1, marginTop: -radii.sheet},
  notices: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '90%',
    alignItems: 'center',
    gap: spacing.xs,
  },
  notice: {borderRadius: radii.card, boxShadow: shadows.header},
  // Below the map, not over it: Google's terms forbid covering its logo.
  card: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
