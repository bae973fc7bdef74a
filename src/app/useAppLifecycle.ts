import {useEffect} from 'react';
import {useServices} from '@/services/services';
import {getMillisecondsUntilMidnight} from '@/shared/lib/dates';
import {useRecordsState, useStores} from '@/store/storeHooks';
import {useIsForeground} from './useIsForeground';

/** Bounds the delay before a change of the system clock is noticed. */
const MAX_DATE_CHECK_INTERVAL_MS = 60_000;

/** Loads the records, and runs the watches and timers in the foreground only. */
export function useAppLifecycle() {
  const {networkMonitor} = useServices();
  const {recordsStore, locationStore, viewStore} = useStores();
  const isForeground = useIsForeground();
  const isReady = useRecordsState(state => state.loadStatus === 'ready');
  const isRunning = isForeground && isReady;

  useEffect(() => {
    if (isForeground) {
      void recordsStore.loadRecords();
      viewStore.dismissExpiredNotice();
    }
  }, [isForeground, recordsStore, viewStore]);

  useEffect(
    () => networkMonitor.subscribe(isOnline => viewStore.setState({isOnline})),
    [networkMonitor, viewStore],
  );

  useEffect(
    () => (isRunning ? locationStore.startWatch() : undefined),
    [isRunning, locationStore],
  );

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function checkDate() {
      void recordsStore.refreshDate();
      timer = setTimeout(
        checkDate,
        Math.min(getMillisecondsUntilMidnight(), MAX_DATE_CHECK_INTERVAL_MS),
      );
    }
    checkDate();
    return () => clearTimeout(timer);
  }, [isRunning, recordsStore]);
}
