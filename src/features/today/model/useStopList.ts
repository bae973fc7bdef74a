import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useWindowDimensions, type FlatList} from 'react-native';
import type {Stop} from '@/entities/day-log/stop';
import {TYPOGRAPHY} from '@/shared/theme/typography';
import type {RouteState} from '@/store/createRouteStore';
import {useStores} from '@/store/storeHooks';
import {getDropPosition} from './reorder';

const ROW_TEXT_HEIGHT =
  TYPOGRAPHY.rowTitle.lineHeight + TYPOGRAPHY.secondary.lineHeight;
/** The padding of a row and the gap to the next. */
const ROW_SPACING = 36;

export type StopRowActions = ReturnType<typeof useStopList>['rowActions'];

/** The row above the next stop, so that the last delivery stays in view. */
function getFirstVisibleIndex({nextStop}: RouteState): number {
  return nextStop ? Math.max(0, nextStop.number - 2) : 0;
}

export function useStopList() {
  const navigation = useNavigation();
  const {routeStore, recordActions, stopActions} = useStores();
  const listRef = useRef<FlatList<Stop>>(null);
  const {fontScale} = useWindowDimensions();
  // A known row height lets the list open at any stop without measuring rows.
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * fontScale) + ROW_SPACING;
  const [initialIndex] = useState(() =>
    getFirstVisibleIndex(routeStore.getState()),
  );
  const scrolledIndexRef = useRef(initialIndex);

  // Scrolls only if the route has advanced, so Back from a customer stays put.
  useFocusEffect(
    useCallback(() => {
      const index = getFirstVisibleIndex(routeStore.getState());
      if (index !== scrolledIndexRef.current) {
        listRef.current?.scrollToIndex({index, animated: false});
      }
      return () => {
        scrolledIndexRef.current = getFirstVisibleIndex(routeStore.getState());
      };
    }, [routeStore]),
  );

  const rowActions = useMemo(
    () => ({
      ...stopActions,
      openCustomer: (customerId: string) =>
        navigation.navigate('CustomerDetail', {customerId}),
      moveStop(fromIndex: number, toIndex: number) {
        const {stops} = routeStore.getState();
        const position = getDropPosition(stops, fromIndex, toIndex);
        const stop = stops[fromIndex];
        if (stop && position) {
          recordActions.moveCustomer(stop.customerId, position);
        }
      },
    }),
    [navigation, recordActions, routeStore, stopActions],
  );

  return {listRef, rowHeight, initialIndex, rowActions};
}
