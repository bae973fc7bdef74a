import {getLastComplaint} from '@/entities/complaint/complaint';
import type {PendingStop} from '@/entities/day-log/nextStop';
import {useRecords, useSetting, useStores} from '@/store/storeHooks';
import {useTapGuard} from './tapGuard';

export function useNextStopCard(stop: PendingStop) {
  const {recordActions, stopActions} = useStores();
  const isNearestMode = useSetting('nextStopMode') === 'nearest';
  const lastComplaint = useRecords(({complaints}) =>
    getLastComplaint(complaints, stop.customerId),
  );
  const runUnlessRepeated = useTapGuard();

  return {
    isNearestMode,
    lastComplaint,
    deliverStop: () =>
      runUnlessRepeated(() => stopActions.deliverStop(stop.entry)),
    skipStop: () => runUnlessRepeated(() => stopActions.skipStop(stop.entry)),
    toggleMode: () =>
      recordActions.updateSettings({
        nextStopMode: isNearestMode ? 'routeOrder' : 'nearest',
      }),
  };
}
