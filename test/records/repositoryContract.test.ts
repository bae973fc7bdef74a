import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {DEFAULT_SETTINGS} from '@/entities/settings/settings';
import {
  EMPTY_COLLECTIONS,
  NewerFormatError,
  UnreadableValueError,
} from '@/services/repository';
import {createRepository} from '@/services/storage/createRepository';
import {
  buildComplaint,
  buildCustomer,
  buildDayLog,
  buildRoute,
  buildTip,
  buildVacation,
  TODAY,
  YESTERDAY,
} from '../builders';
import {createMemoryStorage} from '../fakes/memoryStorage';

const customers = buildRoute(3, () => ({targetTime: '05:00'}));
const todayLog = buildDayLog(TODAY, customers, ['04:59', '05:01', 'skipped']);
const yesterdayLog = buildDayLog(YESTERDAY, customers);
const todaySummary = {date: TODAY, delivered: 2, total: 3, late: 1};
const yesterdaySummary = {date: YESTERDAY, delivered: 0, total: 3, late: 0};

describe.each([
  ['the in-memory storage', () => createMemoryStorage()],
  ['AsyncStorage', name => createAsyncStorage(name)],
])('a repository over %s', (_, createStorage) => {
  let storage;
  // Each call stands for a new launch, so nothing is answered from a cache.
  const openRepository = () => createRepository(storage);
  const saveChanges = changes => openRepository().saveChanges(changes);
  const readAllValues = async () => storage.getMany(await storage.getAllKeys());

  async function removeKey(key) {
    await (storage.values?.delete(key) ?? storage.removeMany([key]));
  }

  beforeEach(() => {
    storage = createStorage(expect.getState().currentTestName);
  });

  test('starts with empty collections and default settings', async () => {
    expect(await openRepository().loadCollections()).toEqual(EMPTY_COLLECTIONS);
  });

  test('reads back every collection', async () => {
    const customer = buildCustomer({name: 'Zoë "Z" 李 📰', notes: 'a\nb'});
    const collections = {
      customers: [customer],
      vacations: [buildVacation(customer)],
      tips: [buildTip(customer)],
      complaints: [buildComplaint(customer)],
      settings: {...DEFAULT_SETTINGS, trafficOn: true},
      lastOpenedDate: TODAY,
    };

    await saveChanges(collections);

    expect(await openRepository().loadCollections()).toEqual(collections);
  });

  test('keeps the collections that a write omits', async () => {
    await saveChanges({customers});

    await saveChanges({tips: [buildTip(customers[0])]});

    expect(await openRepository().loadCollections()).toMatchObject({customers});
  });

  test('reads back a day log', async () => {
    await saveChanges({dayLogs: [todayLog]});

    expect(await openRepository().loadDayLog(TODAY)).toEqual(todayLog);
  });

  test('resolves to null for a date without a log', async () => {
    expect(await openRepository().loadDayLog(TODAY)).toBeNull();
  });

  test('summarizes the logs of every year', async () => {
    await saveChanges({dayLogs: [buildDayLog('2026-12-31', []), todayLog]});

    expect(await openRepository().loadSummaries()).toEqual([
      {date: '2026-12-31', delivered: 0, total: 0, late: 0},
      todaySummary,
    ]);
  });

  test('replaces the summary of a rewritten log', async () => {
    await saveChanges({dayLogs: [buildDayLog(TODAY, customers)]});

    await saveChanges({dayLogs: [todayLog]});

    expect(await openRepository().loadSummaries()).toEqual([todaySummary]);
  });

  test('summarizes earlier logs after their index has gone missing', async () => {
    await saveChanges({dayLogs: [yesterdayLog]});
    await removeKey('summaries/2027');

    await saveChanges({dayLogs: [todayLog]});

    expect(await openRepository().loadSummaries()).toEqual([
      todaySummary,
      yesterdaySummary,
    ]);
  });

  test.each(['formatVersion', ...Object.keys(EMPTY_COLLECTIONS)])(
    'rejects the collections when only "%s" is missing',
    async key => {
      await saveChanges({customers});

      await removeKey(key);

      await expect(openRepository().loadCollections()).rejects.toThrow(
        UnreadableValueError,
      );
    },
  );

  test.each([
    ['customers', ''],
    ['customers', '[{"id":'],
    ['customers', 'null'],
    ['tips', '[{"id":"tip"}]'],
    ['settings', '[]'],
    ['formatVersion', '0'],
  ])('rejects the collections when "%s" holds `%s`', async (key, json) => {
    await saveChanges({customers});

    await storage.setMany({[key]: json});

    await expect(openRepository().loadCollections()).rejects.toThrow(
      UnreadableValueError,
    );
  });

  test('rejects a log that is stored under another date', async () => {
    await saveChanges({dayLogs: [yesterdayLog]});
    const values = await readAllValues();

    await storage.setMany({[`dayLog/${TODAY}`]: values[`dayLog/${YESTERDAY}`]});

    await expect(openRepository().loadDayLog(TODAY)).rejects.toThrow(
      UnreadableValueError,
    );
  });

  test('reports a newer format before it checks any shape', async () => {
    await storage.setMany({formatVersion: '2', customers: '{}'});

    await expect(openRepository().loadCollections()).rejects.toThrow(
      NewerFormatError,
    );
  });

  test('refuses to write over a newer format', async () => {
    await storage.setMany({formatVersion: '2'});

    await expect(saveChanges({customers})).rejects.toThrow(NewerFormatError);

    expect(await readAllValues()).toEqual({formatVersion: '2'});
  });

  test('writes nothing when one record could not be read back', async () => {
    const changes = {
      customers: [buildCustomer({lat: NaN})],
      dayLogs: [todayLog],
    };

    await expect(saveChanges(changes)).rejects.toThrow(/"customers"/);

    expect(await readAllValues()).toEqual({});
  });
});
