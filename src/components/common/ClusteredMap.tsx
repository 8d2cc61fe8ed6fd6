import Focus from 'lucide-react-native/icons/focus';
import {type FC, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {
  createGroupMarker,
  type MarkerHighlight,
} from '../../features/map/createGroupMarker';
import {
  fitRegion,
  getRegionAtZoom,
  type MapSize,
} from '../../features/map/mapRegion';
import {
  createMarkerIndex,
  listMarkerGroups,
} from '../../features/map/markerGroups';
import {useServices} from '../../hooks/useServices';
import type {MapHandle, MapMarker, MapRegion} from '../../services/map';
import {radii, shadows, spacing} from '../../theme';
import {IconButton, IconTile, OptionSheet} from '../ui';

type Props = {
  /** Memoize it: a new array rebuilds the cluster index. */
  markers: MapMarker[];
  /** In descending priority. */
  highlights?: MarkerHighlight[];
  /** The map opens here, and its button returns here. The default fits all markers. */
  homeRegion?: MapRegion;
  onMarkerPress: (markerId: string) => void;
};

/** A map of any number of markers. A pressed cluster zooms in, or lists its members if no zoom separates them. */
export const ClusteredMap: FC<Props> = ({
  markers,
  highlights = [],
  homeRegion = fitRegion(markers),
  onMarkerPress,
}) => {
  const {t} = useTranslation();
  const {MapView} = useServices().map;
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(homeRegion);
  const [size, setSize] = useState<MapSize | null>(null);
  const [listedMarkers, setListedMarkers] = useState<MapMarker[]>([]);
  const index = useMemo(() => createMarkerIndex(markers), [markers]);
  const groups = useMemo(
    () => (size ? listMarkerGroups(index, region, size) : []),
    [index, region, size],
  );

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent): void =>
    // The keyboard can leave the map no height, at which it has no scale.
    setSize(layout.height > 0 ? layout : null);

  const handleGroupPress = (groupId: string): void => {
    const group = groups.find(({id}) => id === groupId);
    if (!group || !size) {
      return;
    }
    if (group.members.length === 1) {
      onMarkerPress(group.id);
    } else if (group.expansionZoom === null) {
      setListedMarkers(group.members);
    } else {
      mapRef.current?.animateToRegion(
        getRegionAtZoom(group, group.expansionZoom, size),
      );
    }
  };

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <MapView
        ref={mapRef}
        markers={groups.map(group => createGroupMarker(group, highlights, t))}
        initialRegion={homeRegion}
        onRegionChange={setRegion}
        onMarkerPress={handleGroupPress}
      />
      <View style={styles.homeButton}>
        <IconButton
          icon={Focus}
          label={t('map.recenter')}
          onPress={() => mapRef.current?.animateToRegion(homeRegion)}
        />
      </View>
      <OptionSheet
        isVisible={listedMarkers.length > 0}
        title={t('map.cluster', {memberCount: listedMarkers.length})}
        options={listedMarkers.map(({id, title, label}) => ({
          value: id,
          label: title,
          leading: <IconTile text={label} tone="plain" />,
        }))}
        value={null}
        onChange={onMarkerPress}
        onClose={() => setListedMarkers([])}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  // On the right, because Google's logo is on the left and must stay visible.
  homeButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    borderRadius: radii.button,
    boxShadow: shadows.toast,
  },
});
