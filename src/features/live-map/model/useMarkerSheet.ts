import {useMemo} from 'react';
import {isSameLocation, type Customer} from '@/entities/customer/customer';
import {sortByRouteOrder} from '@/entities/customer/routeOrder';
import {useRecords, useRouteState} from '@/store/storeHooks';
import {useLastComplaint} from './useLastComplaint';

export function useMarkerSheet(customer: Customer) {
  const customers = useRecords(records => records.customers);
  const stops = useRouteState(state => state.stops);
  const lastComplaint = useLastComplaint(customer.id);
  const neighbors = useMemo(
    () =>
      sortByRouteOrder(
        customers.filter(
          other => other !== customer && isSameLocation(other, customer),
        ),
      ),
    [customers, customer],
  );

  /** Returns undefined for a customer who is not due on the selected day. */
  function findStop(customerId: string) {
    return stops.find(stop => stop.customerId === customerId);
  }

  return {
    stop: findStop(customer.id),
    lastComplaint,
    neighbors: neighbors.map(neighbor => ({
      customer: neighbor,
      stop: findStop(neighbor.id),
    })),
  };
}
