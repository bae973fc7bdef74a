import type {Customer} from './customer';

/** A position in the route, relative to the customer with `customerId`. */
export interface RoutePosition {
  side: 'before' | 'after';
  customerId: string;
}

export function sortByRouteOrder(customers: readonly Customer[]): Customer[] {
  return [...customers].sort((a, b) => a.routeOrder - b.routeOrder);
}

export function getNextRouteOrder(customers: readonly Customer[]): number {
  return Math.max(-1, ...customers.map(customer => customer.routeOrder)) + 1;
}

/**
 * Moves one customer to `position` and renumbers `routeOrder`. The array stays
 * in creation order, and customers whose number is unchanged keep their identity.
 */
export function moveCustomer(
  customers: Customer[],
  customerId: string,
  position: RoutePosition,
): Customer[] {
  const orderedIds = sortByRouteOrder(customers)
    .map(customer => customer.id)
    .filter(id => id !== customerId);
  const anchorIndex = orderedIds.indexOf(position.customerId);
  if (anchorIndex === -1 || orderedIds.length === customers.length) {
    return customers;
  }
  const insertIndex = position.side === 'after' ? anchorIndex + 1 : anchorIndex;
  orderedIds.splice(insertIndex, 0, customerId);

  const routeOrderById = new Map(orderedIds.map((id, index) => [id, index]));
  return customers.map(customer => {
    const routeOrder = routeOrderById.get(customer.id) ?? customer.routeOrder;
    return routeOrder === customer.routeOrder
      ? customer
      : {...customer, routeOrder};
  });
}
