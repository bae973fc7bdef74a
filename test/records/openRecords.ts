import {createRepository} from '@/services/storage/createRepository';
import {createRecordActions} from '@/store/records/createRecordActions';
import {
  createRecordsStore,
  selectTodayLog,
} from '@/store/records/createRecordsStore';
import {buildCustomer, TODAY} from '../builders';
import {createMemoryStorage} from '../fakes/memoryStorage';

/** Loads the real records store from `storage`, without the App. */
export async function launchRecords(storage) {
  const store = createRecordsStore(createRepository(storage));
  await store.loadRecords();
  return {
    store,
    storage,
    actions: createRecordActions(store),
    /** Reads what the store has written. */
    repository: createRepository(storage),
    getRecords: () => store.getState().records,
    getEntries: () => selectTodayLog(store.getState())?.entries ?? [],
    /** Resolves after every queued write, without starting one. */
    waitForWrites: () => store.loadRecords(),
  };
}

/** Stores `records`, fixes the clock at 05:12 today and loads the store. */
export async function openRecords(records = {}) {
  jest.useFakeTimers({now: new Date(`${TODAY}T05:12:00`)});
  return launchRecords(await createSeededStorage(records));
}

export async function createSeededStorage(records) {
  const storage = createMemoryStorage();
  await createRepository(storage).saveChanges(records);
  return storage;
}

/** Returns only the fields that the customer form supplies. */
export function buildCustomerFields(overrides = {}) {
  const fields = buildCustomer(overrides);
  for (const name of ['id', 'routeOrder', 'createdAt', 'updatedAt']) {
    Reflect.deleteProperty(fields, name);
  }
  return fields;
}

export async function loadStatuses(repository, date) {
  const {entries} = await repository.loadDayLog(date);
  return entries.map(entry => entry.status);
}
