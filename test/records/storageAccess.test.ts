import {
  buildComplaint,
  buildDayLog,
  buildRoute,
  buildTip,
  buildVacation,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../builders';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {
  buildCustomerFields,
  launchRecords,
  loadStatuses,
  openRecords,
} from './openRecords';

const LOG_KEY = `dayLog/${TODAY}`;
const INDEX_KEY = 'summaries/2027';

const customers = buildRoute(4);
const [first, second, withHistory, onVacation] = customers;
const tip = buildTip(withHistory);
const complaint = buildComplaint(withHistory);
const upcomingVacation = buildVacation(withHistory, {startDate: TOMORROW});
const firstEntryId = `${TODAY}/${first.id}`;

function openRoute() {
  return openRecords({
    customers,
    tips: [tip],
    complaints: [complaint],
    vacations: [upcomingVacation, buildVacation(onVacation)],
    dayLogs: [buildDayLog(YESTERDAY, customers)],
  });
}

/** Holds each write for one second of fake time, and counts the overlap. */
function delayWrites(storage) {
  const {setMany} = storage;
  const writes = {activeCount: 0, maxActiveCount: 0};
  storage.setMany = async entries => {
    writes.activeCount += 1;
    writes.maxActiveCount = Math.max(writes.maxActiveCount, writes.activeCount);
    await new Promise(resolve => setTimeout(resolve, 1000));
    writes.activeCount -= 1;
    return setMany(entries);
  };
  return writes;
}

describe('start-up', () => {
  test('reads the collections and today’s log, and no history', async () => {
    const {storage} = await openRoute();
    const getMany = jest.spyOn(storage, 'getMany');
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');

    await launchRecords(storage);

    expect(getMany.mock.calls.map(([keys]) => keys.join(' '))).toEqual([
      'formatVersion customers vacations tips complaints settings lastOpenedDate',
      LOG_KEY,
    ]);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('writes nothing on the second launch of a day', async () => {
    const {storage} = await openRoute();
    const setMany = jest.spyOn(storage, 'setMany');

    await launchRecords(storage);

    expect(setMany).not.toHaveBeenCalled();
  });

  test('accepts no change while the records are unreadable', async () => {
    const storage = createMemoryStorage();
    storage.failsReads = true;
    const {store, actions} = await launchRecords(storage);
    storage.failsReads = false;

    actions.updateSettings({trafficOn: true});
    await store.reloadTodayLog();
    await expect(actions.addCustomer(buildCustomerFields())).rejects.toThrow();

    expect(storage.values.size).toBe(0);
  });
});

describe('one action', () => {
  test.each([
    ['setEntryStatus', [firstEntryId, 'delivered'], [LOG_KEY, INDEX_KEY]],
    ['setEntryStatus', [firstEntryId, 'skipped'], [LOG_KEY]],
    ['updateSettings', [{trafficOn: true}], ['settings']],
    ['addCustomer', [buildCustomerFields()], ['customers', LOG_KEY, INDEX_KEY]],
    ['updateCustomer', [first.id, {notes: 'Side door'}], ['customers']],
    ['deleteCustomer', [first.id], ['customers', LOG_KEY, INDEX_KEY]],
    [
      'deleteCustomer',
      [withHistory.id],
      ['customers', 'vacations', 'tips', 'complaints', LOG_KEY, INDEX_KEY],
    ],
    [
      'moveCustomer',
      [first.id, {side: 'after', customerId: second.id}],
      ['customers', LOG_KEY],
    ],
    [
      'addVacation',
      [first.id, {startDate: TODAY, endDate: null}],
      ['vacations', LOG_KEY, INDEX_KEY],
    ],
    ['endVacation', [onVacation.id], ['vacations', LOG_KEY, INDEX_KEY]],
    ['cancelVacation', [upcomingVacation.id], ['vacations']],
    ['saveTip', [buildTip(first)], ['tips']],
    ['deleteTip', [tip.id], ['tips']],
    ['saveComplaint', [{...complaint, resolved: true}], ['complaints']],
    ['deleteComplaint', [complaint.id], ['complaints']],
  ])('%s is one write of the changed keys (%#)', async (name, args, keys) => {
    const {storage, actions, waitForWrites} = await openRoute();
    const setMany = jest.spyOn(storage, 'setMany');

    await actions[name](...args);
    await waitForWrites();

    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [keys],
    );
  });

  test('writes nothing when it has no effect', async () => {
    const {storage, actions, waitForWrites} = await openRoute();
    const setMany = jest.spyOn(storage, 'setMany');

    actions.updateSettings({trafficOn: false});
    await waitForWrites();

    expect(setMany).not.toHaveBeenCalled();
  });

  test('reads nothing for a tick', async () => {
    const {storage, actions, waitForWrites} = await openRoute();
    const getMany = jest.spyOn(storage, 'getMany');

    actions.setEntryStatus(firstEntryId, 'delivered');
    await waitForWrites();

    expect(getMany).not.toHaveBeenCalled();
  });
});

describe('slow writes', () => {
  test('never overlap', async () => {
    const {storage, actions} = await openRoute();
    const writes = delayWrites(storage);

    actions.setEntryStatus(firstEntryId, 'delivered');
    actions.saveTip(buildTip(first));
    actions.saveComplaint(buildComplaint(first));
    await jest.runAllTimersAsync();

    expect(writes.maxActiveCount).toBe(1);
  });

  test('lose neither a form’s save nor a tick made during it', async () => {
    const {storage, actions, repository} = await openRoute();
    delayWrites(storage);

    actions.addCustomer(buildCustomerFields());
    await jest.advanceTimersByTimeAsync(500);
    actions.setEntryStatus(firstEntryId, 'delivered');
    await jest.runAllTimersAsync();

    expect(await loadStatuses(repository, TODAY)).toEqual([
      'delivered',
      'pending',
      'pending',
      'pending',
    ]);
  });

  test('show a tick at once', async () => {
    const {storage, actions, getEntries} = await openRoute();
    delayWrites(storage);

    actions.setEntryStatus(firstEntryId, 'delivered');

    expect(getEntries()[0].status).toBe('delivered');
  });

  test('show a form’s save only when it is written', async () => {
    const {storage, actions, getRecords} = await openRoute();
    delayWrites(storage);

    actions.deleteTip(tip.id);
    await jest.advanceTimersByTimeAsync(999);
    expect(getRecords().tips).toEqual([tip]);
    await jest.advanceTimersByTimeAsync(1);

    expect(getRecords().tips).toEqual([]);
  });
});

test('a tick of an entry from another day is reported as not applied', async () => {
  const {actions} = await openRoute();

  const isApplied = actions.setEntryStatus(
    `${YESTERDAY}/${first.id}`,
    'delivered',
  );

  expect(isApplied).toBe(false);
});
