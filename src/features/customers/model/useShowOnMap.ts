import {useNavigation} from '@react-navigation/native';
import type {Customer} from '@/entities/customer/customer';
import {formatDate} from '@/shared/lib/dates';
import {useStores} from '@/store/storeHooks';

export function useShowOnMap({id, lat, lng}: Customer): () => void {
  const navigation = useNavigation();
  const {routeStore, viewStore} = useStores();

  return function showOnMap() {
    const {date, scheduledCustomers} = routeStore.getState();
    if (!scheduledCustomers.some(customer => customer.id === id)) {
      viewStore.showNotice(
        `No marker here: not due on ${formatDate(date, 'weekday')}`,
      );
    }
    navigation.navigate(
      'Tabs',
      {screen: 'Map', params: {focusCoordinate: {lat, lng}}},
      {pop: true},
    );
  };
}
