import {getCoordinates} from '@dinavaravu/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type FC, type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectRouteNumbersById} from '../../../features/records/customerSelectors';
import {getRouteRegion} from '../../../features/route/getRouteRegion';
import {
  isRouteStop,
  type RouteItem,
} from '../../../features/route/routeFilters';
import type {RouteStop} from '../../../features/route/routeStop';
import type {MapMarker} from '../../../services/map';
import {useAppSelector} from '../../../store/hooks';
import {colors, radii, shadows, spacing, tones} from '../../../theme';
import {joinLabels} from '../../../utils/joinLabels';
import {ClusteredMap} from '../../common/ClusteredMap';
import {Badge} from '../../ui';

const PIN_COLORS = {
  next: {backgroundColor: colors.brand, labelColor: colors.text},
  selected: {backgroundColor: tones.info.text, labelColor: colors.textInverse},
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
  const routeNumbersById = useAppSelector(selectRouteNumbersById);
  const [pressedId, setPressedId] = useState<string>();
  const stops = useMemo(() => items.filter(isRouteStop), [items]);
  const startIndex = Math.max(
    stops.findIndex(({customer}) => customer.id === nextCustomerId),
    0,
  );
  const selectedStop =
    stops.find(({customer}) => customer.id === pressedId) ?? stops[startIndex];

  const markers = useMemo(() => {
    const statusLabels = {
      pending: t('route.filter.pending'),
      collected: t('route.filter.collected'),
      skipped: t('route.filter.skipped'),
    };
    return stops.flatMap(({customer, status}): MapMarker | [] => {
      const coordinates = getCoordinates(customer);
      return coordinates
        ? {
            id: customer.id,
            label: String(routeNumbersById.get(customer.id) ?? ''),
            title: joinLabels(customer.name, statusLabels[status]),
            ...coordinates,
            ...PIN_COLORS[status],
          }
        : [];
    });
  }, [stops, routeNumbersById, t]);
  const unpinnedCount = stops.length - markers.length;

  return (
    <View style={styles.container}>
      <View style={styles.map}>
        {/* The key moves the viewport along with the next stop or the first search result. */}
        <ClusteredMap
          key={stops[startIndex]?.customer.id}
          markers={markers}
          highlights={[
            {markerId: nextCustomerId, colors: PIN_COLORS.next},
            {markerId: selectedStop?.customer.id, colors: PIN_COLORS.selected},
          ]}
          homeRegion={getRouteRegion(stops, startIndex)}
          onMarkerPress={setPressedId}
        />
      </View>
      {unpinnedCount > 0 && (
        <View style={styles.notice}>
          <Badge
            tone="plain"
            icon={MapPinOff}
            label={t('route.unpinned', {count: unpinnedCount})}
          />
        </View>
      )}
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
  notice: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    maxWidth: '90%',
    borderRadius: radii.card,
    boxShadow: shadows.header,
    pointerEvents: 'none',
  },
  // Below the map, not over it: Google's terms forbid covering its logo.
  card: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
});
