import {getLastComplaint} from '@/entities/complaint/complaint';
import type {PendingStop} from '@/entities/day-log/nextStop';
import {useRecords, useStores} from '@/store/storeHooks';
import {useTapGuard} from './tapGuard';

export function useNextStopCard({customerId, entry}: PendingStop) {
  const {stopActions} = useStores();
  const lastComplaint = useRecords(({complaints}) =>
    getLastComplaint(complaints, customerId),
  );
  const runUnlessRepeated = useTapGuard();

  return {
    lastComplaint,
    deliverStop: () =>
      runUnlessRepeated(() => stopActions.markDeliveredWithUndo(entry)),
    skipStop: () =>
      runUnlessRepeated(() => stopActions.markSkippedWithUndo(entry)),
  };
}
