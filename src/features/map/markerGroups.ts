import type {Coordinates} from '@dinavaravu/domain';
import Supercluster from 'supercluster';
import type {MapMarker, MapRegion} from '../../services/map';
import {getBounds, getZoom, type MapSize} from './mapRegion';

/** The markers that one pin stands for. */
export type MarkerGroup = Coordinates & {
  id: string;
  members: MapMarker[];
  /** The zoom at which the group splits. Null if no zoom separates its members. */
  expansionZoom: number | null;
};

type MarkerIndex = Supercluster<MapMarker, object>;

/** The width of a pin's touch target. */
const CLUSTER_RADIUS_DP = 48;
const TILE_SIZE_DP = 256;
/** At this zoom the cluster radius is 14 m, about the error of a phone's GPS. */
const MAX_CLUSTER_ZOOM = 19;
/** Pins are drawn this far beyond the viewport, so that a short pan finds them there. */
const VIEWPORT_MARGIN_DP = 96;

export function createMarkerIndex(markers: MapMarker[]): MarkerIndex {
  const index: MarkerIndex = new Supercluster({
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    markers.map(marker => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [marker.lng, marker.lat]},
      properties: marker,
    })),
  );
}

/** Lists the groups in and near the viewport. A marker without neighbours is a group of one. */
export function listMarkerGroups(
  index: MarkerIndex,
  region: MapRegion,
  size: MapSize,
): MarkerGroup[] {
  const bounds = getBounds(region, size, VIEWPORT_MARGIN_DP);
  // Past its maxZoom the index returns every marker alone, even those at identical coordinates.
  const zoom = Math.min(Math.round(getZoom(region, size)), MAX_CLUSTER_ZOOM);

  return index.getClusters(bounds, zoom).map(({geometry, properties}) => {
    if (!('cluster_id' in properties)) {
      const {id, lat, lng} = properties;
      return {id, lat, lng, members: [properties], expansionZoom: null};
    }
    const clusterId = properties.cluster_id;
    const [lng = 0, lat = 0] = geometry.coordinates;
    const expansionZoom = index.getClusterExpansionZoom(clusterId);
    return {
      id: `cluster-${clusterId}`,
      lat,
      lng,
      members: index
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties),
      expansionZoom: expansionZoom > MAX_CLUSTER_ZOOM ? null : expansionZoom,
    };
  });
}
