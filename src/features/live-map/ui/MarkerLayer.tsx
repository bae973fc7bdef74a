import {memo} from 'react';
import type {Size} from '@/shared/lib/mapProjection';
import type {ViewportController} from '../model/createViewportController';
import {useMarkers} from '../model/useMarkers';
import {ClusterMarker} from './ClusterMarker';
import {StopMarker} from './StopMarker';

interface MarkerLayerProps {
  controller: ViewportController;
  size: Size;
  onSelectCustomer: (customerId: string) => void;
}

/** Each key holds everything that affects the marker's appearance. */
export const MarkerLayer = memo(function MarkerLayer({
  controller,
  size,
  onSelectCustomer,
}: MarkerLayerProps) {
  const {stops, clusters, nextCustomerId, openCluster} = useMarkers(
    controller,
    size,
    onSelectCustomer,
  );
  return (
    <>
      {clusters.map(cluster => (
        <ClusterMarker
          key={`${cluster.id}/${cluster.stopCount}`}
          {...cluster}
          onPress={openCluster}
        />
      ))}
      {stops.map(({customer, number, entry}) => {
        if (!customer) {
          return null;
        }
        const status = customer.id === nextCustomerId ? 'next' : entry?.status;
        return (
          <StopMarker
            key={`${customer.id}/${customer.color}/${number}/${status}`}
            customer={customer}
            number={number}
            status={status}
            onPress={onSelectCustomer}
          />
        );
      })}
    </>
  );
});
