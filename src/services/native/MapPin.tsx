import {memo, useEffect, useState, type ReactElement} from 'react';
import {Marker} from 'react-native-maps';
import type {MapMarker} from '../map';
import {MapPinShape} from '../MapPinShape';

const INITIAL_DRAW_DURATION_MS = 500;

export const MapPin = memo((marker: MapMarker): ReactElement => {
  // The map rasterizes a tracked marker on every frame, so tracking ends once the pin is drawn.
  const [isTrackingChanges, setIsTrackingChanges] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(
      () => setIsTrackingChanges(false),
      INITIAL_DRAW_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      zIndex={marker.isRaised ? 1 : 0}
      title={marker.title}
      accessibilityLabel={marker.title}
      tracksViewChanges={isTrackingChanges}>
      <MapPinShape {...marker} />
    </Marker>
  );
});
