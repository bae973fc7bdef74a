import {useNavigation} from '@react-navigation/native';
import type {Customer} from '@/entities/customer/customer';
import {isScheduledOnDate} from '@/entities/day-log/schedule';
import {formatDate} from '@/shared/lib/dates';
import {useStores} from '@/store/storeHooks';

export function useShowOnMap(customer: Customer): () => void {
  const navigation = useNavigation();
  const {recordsStore, routeStore, viewStore} = useStores();

  return function showOnMap() {
    const {lat, lng} = customer;
    const {date} = routeStore.getState();
    const {vacations} = recordsStore.getState().records;
    if (!isScheduledOnDate(customer, vacations, date)) {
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
