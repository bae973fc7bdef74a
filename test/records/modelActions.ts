import {sortByRouteOrder} from '@/entities/customer/routeOrder';
import {getActiveVacations} from '@/entities/vacation/vacation';
import {addDays} from '@/shared/lib/dates';
import {buildComplaint, buildTip} from '../builders';
import {buildCustomerFields} from './openRecords';

/** With no records, selects a stale id, as a screen left open could hold. */
function selectRecord(records, seed) {
  return (
    records[seed % records.length] ?? {id: 'deleted', customerId: 'deleted'}
  );
}

function buildFields(seed) {
  return buildCustomerFields({
    address: `${seed} Maple Avenue`,
    days: seed % 3 === 0 ? [1, 3, 5] : [0, 1, 2, 3, 4, 5, 6],
    targetTime: [null, '05:00', '06:00'][seed % 3],
  });
}

function planDeletion(collection, {records, seed}) {
  const {id} = selectRecord(records[collection], seed);
  return {
    args: [id],
    canRemove: record => record.id === id || record.customerId === id,
    isApplied: result => result[collection].every(record => record.id !== id),
  };
}

/** Replaces an existing record for a third of the seeds, and otherwise adds one. */
function planSave(collection, buildRecord, changes, {records, seed, customer}) {
  const existing = seed % 3 === 0 && records[collection][0];
  const record = {...(existing || buildRecord(customer)), ...changes};
  return {
    args: [record],
    isApplied: result => result[collection].includes(record),
  };
}

/**
 * For each record action, a function of the current state that returns its
 * `args`, the records that it `canRemove` and the check that it `isApplied`.
 */
export const ACTION_PLANS = {
  addCustomer: ({records, seed}) => ({
    args: [buildFields(seed), {isDeliveredNext: seed % 2 === 0}],
    isApplied: ({customers}) =>
      customers.length === records.customers.length + 1,
  }),

  updateCustomer({customer, seed}) {
    const fields = buildFields(seed);
    return {
      args: [customer.id, fields],
      isApplied: ({customers}) =>
        customers.find(({id}) => id === customer.id).address === fields.address,
    };
  },

  deleteCustomer: state => planDeletion('customers', state),

  moveCustomer({records, customer, seed}) {
    const anchor = selectRecord(records.customers, seed + 1);
    return {
      args: [customer.id, {side: 'after', customerId: anchor.id}],
      isApplied({customers}) {
        const ids = sortByRouteOrder(customers).map(({id}) => id);
        return (
          ids.length < 2 || ids[ids.indexOf(anchor.id) + 1] === customer.id
        );
      },
    };
  },

  setEntryStatus({records, today, seed}) {
    const entry = selectRecord(records.dayLogs[today].entries, seed);
    const finalStatus = seed % 5 === 0 ? 'skipped' : 'delivered';
    const status = entry.status === 'pending' ? finalStatus : 'pending';
    return {
      args: [entry.id, status],
      canRemove: record => record.id === entry.id,
      // An unticked entry is removed when its customer is no longer due.
      isApplied: ({dayLogs}) =>
        (dayLogs[today].entries.find(({id}) => id === entry.id)?.status ??
          'pending') === status,
    };
  },

  updateSettings: ({seed}) => ({
    args: [{lastDayFilter: seed % 7, trafficOn: seed % 2 === 0}],
    isApplied: ({settings}) => settings.lastDayFilter === seed % 7,
  }),

  addVacation({records, customer, today, seed}) {
    const startDate = addDays(today, (seed % 3) - 1);
    const endDate = seed % 2 === 0 ? null : addDays(startDate, 1);
    return {
      args: [customer.id, {startDate, endDate}],
      isApplied: ({vacations}) =>
        vacations.length === records.vacations.length + 1,
    };
  },

  endVacation({records, today, seed}) {
    const {customerId} = selectRecord(records.vacations, seed);
    return {
      args: [customerId],
      canRemove: record =>
        record.customerId === customerId && record.startDate === today,
      isApplied: ({vacations}) =>
        !getActiveVacations(vacations, today).has(customerId),
    };
  },

  cancelVacation: state => planDeletion('vacations', state),
  saveTip: state =>
    planSave('tips', buildTip, {amountCents: state.seed + 1}, state),
  deleteTip: state => planDeletion('tips', state),
  saveComplaint: state =>
    planSave('complaints', buildComplaint, {text: `${state.seed}`}, state),
  deleteComplaint: state => planDeletion('complaints', state),
};

export function planAction(name, {records, today}, seed) {
  const customer = selectRecord(records.customers, seed);
  return {
    canRemove: () => false,
    ...ACTION_PLANS[name]({records, today, customer, seed}),
  };
}
