import {useMemo, useState} from 'react';
import {sortByRouteOrder} from '@/entities/customer/routeOrder';
import {getActiveVacations} from '@/entities/vacation/vacation';
import {useRecords, useToday} from '@/store/storeHooks';
import {searchCustomers} from './searchCustomers';

export function useCustomerList() {
  const customers = useRecords(records => records.customers);
  const vacations = useRecords(records => records.vacations);
  const today = useToday();
  const [query, setQuery] = useState('');

  const sortedCustomers = useMemo(
    () => sortByRouteOrder(customers),
    [customers],
  );
  const matches = useMemo(
    () => searchCustomers(sortedCustomers, query),
    [sortedCustomers, query],
  );
  const activeVacations = useMemo(
    () => getActiveVacations(vacations, today),
    [vacations, today],
  );

  return {
    customerCount: customers.length,
    matches,
    activeVacations,
    query,
    setQuery,
  };
}
