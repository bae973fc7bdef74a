import {useCallback, useMemo} from 'react';
import type {Coordinate} from '@/shared/lib/geo';
import type {Size} from '@/shared/lib/mapProjection';
import {clampZoom, MAX_ZOOM} from '@/shared/lib/mapZoom';
import {useRouteState, useViewState} from '@/store/storeHooks';
import type {ViewportController} from './createViewportController';
import {createMarkerIndex} from './createMarkerIndex';

export function useMarkers(
  controller: ViewportController,
  size: Size,
  selectCustomer: (customerId: string) => void,
) {
  const camera = useViewState(
    state => state.camera ?? controller.initialCamera,
  );
  const customers = useRouteState(state => state.scheduledCustomers);
  const allStops = useRouteState(state => state.stops);
  const nextCustomerId = useRouteState(state => state.nextStop?.customerId);

  const markerIndex = useMemo(() => createMarkerIndex(customers), [customers]);
  const stopsByCustomerId = useMemo(
    () => new Map(allStops.map(stop => [stop.customerId, stop])),
    [allStops],
  );
  const {customerIds, clusters} = useMemo(
    () => markerIndex.selectMarkers(camera, size),
    [markerIndex, camera, size],
  );

  // iOS re-inserts a marker whose sibling order changes, so both lists sort by id.
  const stops = [
    ...new Set(nextCustomerId ? [...customerIds, nextCustomerId] : customerIds),
  ]
    .sort()
    .flatMap(customerId => stopsByCustomerId.get(customerId) ?? []);
  const sortedClusters = [...clusters].sort((a, b) => a.id - b.id);

  const openCluster = useCallback(
    (clusterId: number, coordinate: Coordinate) => {
      const expansionZoom = markerIndex.getExpansionZoom(clusterId);
      const customerId = markerIndex.getFirstCustomerId(clusterId);
      if (expansionZoom > MAX_ZOOM && customerId) {
        selectCustomer(customerId);
      } else {
        const zoom = Math.max(expansionZoom, controller.getCamera().zoom + 1);
        controller.showCoordinate(coordinate, clampZoom(zoom));
      }
    },
    [controller, markerIndex, selectCustomer],
  );

  return {stops, clusters: sortedClusters, nextCustomerId, openCluster};
}
