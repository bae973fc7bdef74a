import fc from 'fast-check';
import {summarizeDayLog} from '@/entities/day-log/dayLog';
import {createRepository} from '@/services/storage/createRepository';
import {addDays, getCurrentDate} from '@/shared/lib/dates';
import {buildRoute} from '../builders';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {ACTION_PLANS, planAction} from './modelActions';
import {launchRecords, openRecords} from './openRecords';

const SEED = 20270111;
const RUN_COUNT = 60;

const ACTION_NAMES = Object.keys(ACTION_PLANS);
const seedArbitrary = fc.nat(999);

function buildStepArbitrary(weight, type, fields = {}) {
  const failsWrites = fc.constantFrom(false, false, false, true);
  return {
    weight,
    arbitrary: fc.record({type: fc.constant(type), failsWrites, ...fields}),
  };
}

const stepArbitrary = fc.oneof(
  buildStepArbitrary(12, 'action', {
    name: fc.constantFrom(...ACTION_NAMES),
    seed: seedArbitrary,
  }),
  buildStepArbitrary(5, 'action', {
    name: fc.constant('setEntryStatus'),
    seed: seedArbitrary,
  }),
  buildStepArbitrary(2, 'changeDate', {
    dayOffset: fc.constantFrom(1, -1, 3, -20),
  }),
  buildStepArbitrary(2, 'restart', {dayOffset: fc.constantFrom(0, 0, 1, -1)}),
  buildStepArbitrary(1, 'retry'),
);

/** Reads `values` as a new launch would, with every stored log. */
async function loadStoredRecords(values) {
  const repository = createRepository(
    createMemoryStorage(Object.fromEntries(values)),
  );
  const dayLogs = {};
  for (const key of values.keys()) {
    const [prefix, date] = key.split('/');
    if (prefix === 'dayLog') {
      dayLogs[date] = await repository.loadDayLog(date);
    }
  }
  return {...(await repository.loadCollections()), dayLogs};
}

/** Returns the records that only an explicit action may remove. */
function listRecords({customers, vacations, tips, complaints, dayLogs}) {
  const deliveries = Object.values(dayLogs)
    .flatMap(dayLog => dayLog.entries)
    .filter(entry => entry.status === 'delivered')
    .map(({id, deliveredAt}) => ({id, deliveredAt}));
  return [...customers, ...vacations, ...tips, ...complaints, ...deliveries];
}

function assertNothingLost(before, after, canRemove) {
  const getKey = ({id, deliveredAt}) => `${id} ${deliveredAt}`;
  const keys = new Set(listRecords(after).map(getKey));
  const lostRecords = listRecords(before).filter(
    record => !keys.has(getKey(record)) && !canRemove(record),
  );
  expect(lostRecords).toEqual([]);
}

function assertPastLogsUnchanged(before, after, today) {
  expect({...after.dayLogs, [today]: null}).toEqual({
    ...before.dayLogs,
    [today]: null,
  });
}

function assertConsistent({customers, vacations, tips, complaints}) {
  const routeOrders = new Set(customers.map(({routeOrder}) => routeOrder));
  expect(routeOrders.size).toBe(customers.length);
  const orphans = [...vacations, ...tips, ...complaints].filter(
    ({customerId}) => !customers.some(({id}) => id === customerId),
  );
  expect(orphans).toEqual([]);
}

function assertSummariesEqualLogs(values, {dayLogs}) {
  const summaries = [...values]
    .filter(([key]) => key.startsWith('summaries/'))
    .flatMap(([, json]) => JSON.parse(json));
  const compareDates = (a, b) => a.date.localeCompare(b.date);
  expect(summaries.sort(compareDates)).toEqual(
    Object.values(dayLogs).map(summarizeDayLog).sort(compareDates),
  );
}

function moveClock(dayOffset) {
  jest.setSystemTime(new Date(`${addDays(getCurrentDate(), dayOffset)}T05:12`));
}

async function runAction(app, {name, seed, failsWrites}) {
  const before = app.store.getState();
  const plan = planAction(name, before, seed);
  try {
    await app.actions[name](...plan.args);
  } catch (error) {
    expect(error.message).toMatch(
      failsWrites ? /write failure|No customer/ : /No customer/,
    );
    expect(app.getRecords()).toBe(before.records);
    return () => false;
  }
  expect(plan.isApplied(app.getRecords())).toBe(true);
  return plan.canRemove;
}

/**
 * The model is two sets of records: `visible`, which the driver sees, and
 * `confirmed`, the last that were visible without the failed-write banner.
 */
async function runSteps(steps) {
  let app = await openRecords({customers: buildRoute(3)});
  const {storage} = app;
  let visible = app.getRecords();
  let confirmed = visible;
  const {setMany} = storage;
  /** The content of storage after each write: where a restart could begin. */
  const writtenStates = [];
  storage.setMany = async entries => {
    await setMany(entries);
    writtenStates.push(new Map(storage.values));
  };

  for (const step of steps) {
    storage.failsWrites = step.failsWrites;
    let before = visible;
    let canRemove = () => false;
    if (step.type === 'action') {
      canRemove = await runAction(app, step);
    } else if (step.type === 'retry') {
      await app.store.retryWrite();
    } else if (step.type === 'changeDate') {
      moveClock(step.dayOffset);
      await app.store.refreshDate();
    } else {
      moveClock(step.dayOffset);
      app = await launchRecords(storage);
      before = confirmed;
    }
    await app.waitForWrites();

    const {records, today, hasWriteFailed} = app.store.getState();
    visible = {...records, dayLogs: {...before.dayLogs, ...records.dayLogs}};
    confirmed = hasWriteFailed ? confirmed : visible;
    const stored = await loadStoredRecords(storage.values);

    expect(today).toBe(getCurrentDate());
    expect(stored).toEqual(confirmed);
    for (const values of writtenStates.splice(0)) {
      // No write holds only a part of a step.
      expect(values).toEqual(storage.values);
    }
    assertNothingLost(before, visible, canRemove);
    assertPastLogsUnchanged(before, visible, today);
    assertSummariesEqualLogs(storage.values, stored);
    assertConsistent(visible);
  }
}

test('the model covers every record action', async () => {
  const {actions} = await openRecords();

  expect(new Set(ACTION_NAMES)).toEqual(new Set(Object.keys(actions)));
});

test('records survive any sequence of actions, restarts, date changes and failed writes', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {maxLength: 60, size: 'max'});

  await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
});
