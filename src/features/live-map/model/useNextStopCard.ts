import {useRef} from 'react';
import {getLastComplaint} from '@/entities/complaint/complaint';
import type {LogEntry} from '@/entities/day-log/dayLog';
import type {PendingStop} from '@/entities/day-log/nextStop';
import {useRecords, useSetting, useStores} from '@/store/storeHooks';

const REPEAT_TAP_INTERVAL_MS = 500;

export function useNextStopCard(stop: PendingStop) {
  const {recordActions, stopActions} = useStores();
  const isNearestMode = useSetting('nextStopMode') === 'nearest';
  const lastComplaint = useRecords(({complaints}) =>
    getLastComplaint(complaints, stop.customerId),
  );
  const lastTapTimeRef = useRef(0);

  /** The card advances on the first tap, so a second would hit the next stop. */
  function runUnlessRepeated(action: (entry: LogEntry) => void) {
    const now = Date.now();
    if (Math.abs(now - lastTapTimeRef.current) >= REPEAT_TAP_INTERVAL_MS) {
      lastTapTimeRef.current = now;
      action(stop.entry);
    }
  }

  return {
    isNearestMode,
    lastComplaint,
    deliverStop: () => runUnlessRepeated(stopActions.deliverStop),
    skipStop: () => runUnlessRepeated(stopActions.skipStop),
    toggleMode: () =>
      recordActions.updateSettings({
        nextStopMode: isNearestMode ? 'routeOrder' : 'nearest',
      }),
  };
}
