import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';
import type {MapMarker, MapViewProps} from '../map';
import {MapPin} from './MapPin';

/** A pin is rasterized once, so a change of appearance must remount it. */
const getPinKey = (marker: MapMarker): string =>
  [marker.id, marker.label, marker.backgroundColor, marker.labelColor].join();

export const GoogleMapView = ({
  ref,
  markers,
  initialRegion,
  onRegionChange,
  onMarkerPress,
  onMapPress,
}: MapViewProps): ReactElement => {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    animateToRegion: region => mapRef.current?.animateToRegion(region),
  }));

  const reportMapPress = ({latitude, longitude}: LatLng): void =>
    onMapPress?.({lat: latitude, lng: longitude});

  const handlePress = ({nativeEvent}: MapPressEvent): void => {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      reportMapPress(nativeEvent.coordinate);
    }
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={initialRegion}
      userInterfaceStyle="light"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onRegionChangeComplete={region => onRegionChange?.(region)}
      onPress={handlePress}
      onPoiClick={event => reportMapPress(event.nativeEvent.coordinate)}
      onMarkerPress={event => onMarkerPress?.(event.nativeEvent.id)}>
      {markers.map(marker => (
        <MapPin key={getPinKey(marker)} {...marker} />
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: {flex: 1},
});
