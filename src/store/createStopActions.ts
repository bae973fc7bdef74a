import type {EntryStatus, LogEntry} from '@/entities/day-log/dayLog';
import type {Device} from '@/services/services';
import type {ViewStore} from './createViewStore';
import type {RecordActions} from './records/createRecordActions';

export type StopActions = ReturnType<typeof createStopActions>;

/** The status changes of today's stops, with their haptic pulse and Undo. */
export function createStopActions(
  recordActions: RecordActions,
  viewStore: ViewStore,
  device: Device,
) {
  function changeStatus(entry: LogEntry, status: EntryStatus, verb?: string) {
    if (!recordActions.setEntryStatus(entry.id, status)) {
      return;
    }
    device.triggerHaptic();
    if (verb) {
      viewStore.showNotice(`${verb} ${entry.addressSnapshot}`, {
        entryId: entry.id,
        revert: () => recordActions.setEntryStatus(entry.id, 'pending'),
      });
    } else if (viewStore.getState().notice?.undo?.entryId === entry.id) {
      viewStore.dismissNotice();
    }
  }

  return {
    markDelivered: (entry: LogEntry) => changeStatus(entry, 'delivered'),
    markDeliveredWithUndo: (entry: LogEntry) =>
      changeStatus(entry, 'delivered', 'Delivered'),
    markSkippedWithUndo: (entry: LogEntry) =>
      changeStatus(entry, 'skipped', 'Skipped'),
    markPending: (entry: LogEntry) => changeStatus(entry, 'pending'),
  };
}
