import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStores} from '@/store/storeHooks';
import {getAdjacentIndex, getDropPosition} from './reorder';

export type StopRowActions = ReturnType<typeof useStopRowActions>;

export function useStopRowActions() {
  const navigation = useNavigation();
  const {routeStore, recordActions, stopActions} = useStores();

  return useMemo(() => {
    function moveStop(fromIndex: number, toIndex: number) {
      const {stops} = routeStore.getState();
      const position = getDropPosition(stops, fromIndex, toIndex);
      const stop = stops[fromIndex];
      if (stop && position) {
        recordActions.moveCustomer(stop.customerId, position);
      }
    }

    return {
      ...stopActions,
      moveStop,
      moveStopBy(index: number, step: -1 | 1) {
        const {stops} = routeStore.getState();
        moveStop(index, getAdjacentIndex(stops, index, step));
      },
      openCustomer: (customerId: string) =>
        navigation.navigate('CustomerDetail', {customerId}),
    };
  }, [navigation, recordActions, routeStore, stopActions]);
}
