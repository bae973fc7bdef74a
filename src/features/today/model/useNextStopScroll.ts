import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import type {FlatList} from 'react-native';
import type {Stop} from '@/entities/day-log/stop';
import type {RouteState} from '@/store/createRouteStore';
import {useStores} from '@/store/storeHooks';

/** The row above the next stop, so that the last delivery stays in view. */
function getFirstVisibleIndex({nextStop}: RouteState): number {
  return nextStop ? Math.max(0, nextStop.number - 2) : 0;
}

/**
 * Opens the list at the next stop. `initialScrollIndex` is unsuitable: it
 * leaves the earlier rows blank until a scroll event, and a list that fits on
 * the screen emits none.
 */
export function useNextStopScroll(rowHeight: number) {
  const {routeStore} = useStores();
  const listRef = useRef<FlatList<Stop>>(null);
  /** Null until the content has been laid out. */
  const lastIndexRef = useRef<number>(null);

  const scrollToNextStop = useCallback(() => {
    const index = getFirstVisibleIndex(routeStore.getState());
    // Scrolls only if the route has advanced, so Back from a customer stays put.
    if (index !== lastIndexRef.current) {
      lastIndexRef.current = index;
      const offset = index * rowHeight;
      listRef.current?.scrollToOffset({offset, animated: false});
    }
  }, [routeStore, rowHeight]);

  useFocusEffect(
    useCallback(() => {
      if (lastIndexRef.current !== null) {
        scrollToNextStop();
      }
      return () => {
        if (lastIndexRef.current !== null) {
          lastIndexRef.current = getFirstVisibleIndex(routeStore.getState());
        }
      };
    }, [routeStore, scrollToNextStop]),
  );

  function onContentSizeChange(_width: number, height: number) {
    if (lastIndexRef.current === null && height > 0) {
      scrollToNextStop();
    }
  }

  return {listRef, onContentSizeChange};
}
