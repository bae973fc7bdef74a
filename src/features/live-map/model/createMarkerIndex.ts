import Supercluster from 'supercluster';
import type {Customer} from '@/entities/customer/customer';
import type {Coordinate} from '@/shared/lib/geo';
import {
  getCoordinateAtOffset,
  TILE_SIZE,
  type MapCamera,
  type Size,
} from '@/shared/lib/mapProjection';
import {MAX_ZOOM} from '@/shared/lib/mapZoom';

export const MAX_MARKER_COUNT = 200;
/** One marker is reserved for the next stop. */
const MAX_SELECTION_COUNT = MAX_MARKER_COUNT - 1;
const VIEWPORT_MARGIN = 60;
const CLUSTER_RADIUS = 48;

export interface Cluster extends Coordinate {
  id: number;
  stopCount: number;
}

interface MarkerSelection {
  customerIds: string[];
  clusters: Cluster[];
}

type Bounds = [west: number, south: number, east: number, north: number];

function getViewportBounds(camera: MapCamera, size: Size): Bounds {
  const halfWidth = size.width / 2 + VIEWPORT_MARGIN;
  const halfHeight = size.height / 2 + VIEWPORT_MARGIN;
  const corners = [-halfWidth, halfWidth].flatMap(x =>
    [-halfHeight, halfHeight].map(y => getCoordinateAtOffset(camera, {x, y})),
  );
  const lats = corners.map(corner => corner.lat);
  const lngs = corners.map(corner => corner.lng);
  return [
    Math.min(...lngs),
    Math.min(...lats),
    Math.max(...lngs),
    Math.max(...lats),
  ];
}

function buildClusterTree(customers: readonly Customer[]) {
  return new Supercluster<{customerId: string}, object>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    customers.map(({id, lat, lng}) => ({
      type: 'Feature',
      properties: {customerId: id},
      geometry: {type: 'Point', coordinates: [lng, lat]},
    })),
  );
}

/** Selects the markers to mount. The cluster tree is built on first use. */
export function createMarkerIndex(customers: readonly Customer[]) {
  let clusterTree: ReturnType<typeof buildClusterTree> | undefined;

  function getClusterTree() {
    clusterTree ??= buildClusterTree(customers);
    return clusterTree;
  }

  function selectClusters(bounds: Bounds, zoom: number): MarkerSelection {
    const features = getClusterTree().getClusters(bounds, zoom);
    if (features.length > MAX_SELECTION_COUNT) {
      return selectClusters(bounds, zoom - 1);
    }
    const selection: MarkerSelection = {customerIds: [], clusters: []};
    for (const {properties, geometry} of features) {
      if ('customerId' in properties) {
        selection.customerIds.push(properties.customerId);
      } else {
        const [lng = 0, lat = 0] = geometry.coordinates;
        const {cluster_id: id, point_count: stopCount} = properties;
        selection.clusters.push({id, stopCount, lat, lng});
      }
    }
    return selection;
  }

  function selectMarkers(camera: MapCamera, size: Size): MarkerSelection {
    const bounds = getViewportBounds(camera, size);
    const [west, south, east, north] = bounds;
    const visibleCustomers = customers.filter(
      ({lat, lng}) =>
        lng >= west && lng <= east && lat >= south && lat <= north,
    );
    return visibleCustomers.length <= MAX_SELECTION_COUNT
      ? {customerIds: visibleCustomers.map(({id}) => id), clusters: []}
      : selectClusters(bounds, Math.floor(camera.zoom));
  }

  return {
    selectMarkers,
    /** Returns the zoom at which the cluster splits; above MAX_ZOOM if never. */
    getExpansionZoom: (clusterId: number) =>
      getClusterTree().getClusterExpansionZoom(clusterId),
    getFirstCustomerId: (clusterId: number) =>
      getClusterTree().getLeaves(clusterId, 1)[0]?.properties.customerId,
  };
}
