import type {PendingStop} from '@/entities/day-log/nextStop';
import {useStores} from '@/store/storeHooks';
import {useTapGuard} from './tapGuard';
import {useLastComplaint} from './useLastComplaint';

export function useNextStopCard({customerId, entry}: PendingStop) {
  const {stopActions} = useStores();
  const lastComplaint = useLastComplaint(customerId);
  const runUnlessRepeated = useTapGuard();

  return {
    lastComplaint,
    deliverStop: () =>
      runUnlessRepeated(() => stopActions.markDeliveredWithUndo(entry)),
    skipStop: () =>
      runUnlessRepeated(() => stopActions.markSkippedWithUndo(entry)),
  };
}
