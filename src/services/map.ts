import type {Coordinates} from '@dinavaravu/domain';
import type {ComponentType} from 'react';

export type MapMarker = Coordinates & {
  id: string;
  /** The accessibility label. */
  title: string;
  /** Up to three characters drawn on the pin. */
  label: string;
  backgroundColor: string;
  labelColor: string;
  /** Draws the pin above its neighbours. */
  isRaised?: boolean;
};

export type MapViewProps = {
  /** The initial viewport fits these. Without markers it shows Tamil Nadu. */
  markers: MapMarker[];
  /** Fits the initial viewport to these instead of to all markers. */
  initialPositions?: Coordinates[];
  /** Centres the initial viewport at street level when there are no markers. */
  initialCenter?: Coordinates;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinates: Coordinates) => void;
};

export interface MapService {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}
