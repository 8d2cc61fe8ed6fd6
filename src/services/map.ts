import type {Coordinates} from '@dinavaravu/domain';
import type {ComponentType, Ref} from 'react';

export type MapMarker = Coordinates & {
  id: string;
  /** The accessibility label. */
  title: string;
  /** A few characters drawn on the pin. */
  label: string;
  backgroundColor: string;
  labelColor: string;
  /** Draws the pin above its neighbours. */
  isRaised?: boolean;
  /** Draws an icon that tells a count in `label` from a route number. */
  hasGroupIcon?: boolean;
};

/** A centre and the spans around it, in degrees. */
export type MapRegion = {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
};

export type MapHandle = {animateToRegion(region: MapRegion): void};

export type MapViewProps = {
  ref?: Ref<MapHandle>;
  /** Each is a native view. `ClusteredMap` keeps their count small. */
  markers: MapMarker[];
  initialRegion: MapRegion;
  /** Called with the visible region when the map stops moving. */
  onRegionChange?: (region: MapRegion) => void;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
};

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
