import {createContext, use} from 'react';
import {useStore} from 'zustand';
import type {Customer} from '@/entities/customer/customer';
import type {Settings} from '@/entities/settings/settings';
import type {LocalDate} from '@/shared/lib/dates';
import type {LocationState} from './createLocationStore';
import type {RouteState} from './createRouteStore';
import type {Stores} from './createStores';
import type {ViewState} from './createViewStore';
import type {RecordsState} from './records/createRecordsStore';
import type {Records} from './records/records';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) {
    throw new Error('useStores requires a StoresContext provider.');
  }
  return stores;
}

export function useRecordsState<T>(selector: (state: RecordsState) => T): T {
  return useStore(useStores().recordsStore, selector);
}

export function useRecords<T>(selector: (records: Records) => T): T {
  return useRecordsState(state => selector(state.records));
}

export function useSetting<Name extends keyof Settings>(name: Name) {
  return useRecords(records => records.settings[name]);
}

export function useToday(): LocalDate {
  return useRecordsState(state => state.today);
}

export function useCustomer(customerId?: string): Customer | undefined {
  return useRecords(({customers}) =>
    customers.find(({id}) => id === customerId),
  );
}

export function useRouteState<T>(selector: (state: RouteState) => T): T {
  return useStore(useStores().routeStore, selector);
}

export function useLocationState<T>(selector: (state: LocationState) => T): T {
  return useStore(useStores().locationStore, selector);
}

export function useViewState<T>(selector: (state: ViewState) => T): T {
  return useStore(useStores().viewStore, selector);
}
