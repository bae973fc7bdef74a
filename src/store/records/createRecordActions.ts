import type {Complaint} from '@/entities/complaint/complaint';
import type {CustomerFields} from '@/entities/customer/customer';
import {moveCustomer, type RoutePosition} from '@/entities/customer/routeOrder';
import {setEntryStatus, type EntryStatus} from '@/entities/day-log/dayLog';
import type {Settings} from '@/entities/settings/settings';
import type {Tip} from '@/entities/tip/tip';
import {endActiveVacations, type DateRange} from '@/entities/vacation/vacation';
import {getCurrentTimestamp} from '@/shared/lib/dates';
import {createId, removeRecord, upsertRecord} from '@/shared/lib/records';
import type {RecordsStore} from './createRecordsStore';
import {
  appendCustomer,
  getCustomer,
  moveBeforeFirstPending,
  removeCustomer,
  setCustomerFields,
} from './customerReducers';
import {setDayLog, type Records} from './records';

export type RecordActions = ReturnType<typeof createRecordActions>;

/**
 * Every change that the driver can make. An action that returns a promise takes
 * effect only when its write succeeds; the others take effect at once.
 */
export function createRecordActions({applyChange, saveChange}: RecordsStore) {
  /** Rejects when the customer does not exist, so that nothing is orphaned. */
  function saveForCustomer(
    customerId: string,
    getChanges: (records: Records) => Partial<Records>,
  ) {
    return saveChange(records => {
      getCustomer(records, customerId);
      return {...records, ...getChanges(records)};
    });
  }

  return {
    addCustomer(fields: CustomerFields, {isDeliveredNext = false} = {}) {
      const id = createId();
      const createdAt = getCurrentTimestamp();
      const customer = {...fields, id, createdAt, updatedAt: createdAt};
      return saveChange((records, today) => {
        const extendedRecords = appendCustomer(records, customer);
        return isDeliveredNext
          ? moveBeforeFirstPending(extendedRecords, id, today)
          : extendedRecords;
      });
    },

    updateCustomer(customerId: string, fields: CustomerFields) {
      const updatedAt = getCurrentTimestamp();
      return saveChange(records =>
        setCustomerFields(records, customerId, fields, updatedAt),
      );
    },

    deleteCustomer(customerId: string) {
      return saveChange(records => removeCustomer(records, customerId));
    },

    moveCustomer(customerId: string, position: RoutePosition) {
      return applyChange(records => ({
        ...records,
        customers: moveCustomer(records.customers, customerId, position),
      }));
    },

    setEntryStatus(
      entryId: string,
      status: EntryStatus,
      timestamp = getCurrentTimestamp(),
    ) {
      return applyChange((records, today) => {
        const dayLog = records.dayLogs[today];
        return dayLog
          ? setDayLog(
              records,
              setEntryStatus(dayLog, entryId, status, timestamp),
            )
          : records;
      });
    },

    updateSettings(changes: Partial<Settings>) {
      return applyChange(records => ({
        ...records,
        settings: {...records.settings, ...changes},
      }));
    },

    addVacation(customerId: string, range: DateRange) {
      const createdAt = getCurrentTimestamp();
      const vacation = {id: createId(), customerId, ...range, createdAt};
      return saveForCustomer(customerId, ({vacations}) => ({
        vacations: [...vacations, vacation],
      }));
    },

    endVacation(customerId: string) {
      return applyChange((records, today) => ({
        ...records,
        vacations: endActiveVacations(records.vacations, customerId, today),
      }));
    },

    cancelVacation(vacationId: string) {
      return applyChange(records => ({
        ...records,
        vacations: removeRecord(records.vacations, vacationId),
      }));
    },

    saveTip(tip: Tip) {
      return saveForCustomer(tip.customerId, ({tips}) => ({
        tips: upsertRecord(tips, tip),
      }));
    },

    deleteTip(tipId: string) {
      return saveChange(records => ({
        ...records,
        tips: removeRecord(records.tips, tipId),
      }));
    },

    saveComplaint(complaint: Complaint) {
      return saveForCustomer(complaint.customerId, ({complaints}) => ({
        complaints: upsertRecord(complaints, complaint),
      }));
    },

    deleteComplaint(complaintId: string) {
      return saveChange(records => ({
        ...records,
        complaints: removeRecord(records.complaints, complaintId),
      }));
    },
  };
}
