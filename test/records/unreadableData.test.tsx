import {screen} from '@testing-library/react-native';
import {DEFAULT_SETTINGS} from '@/entities/settings/settings';
import {buildDayLog, buildRoute, TODAY, TOMORROW, YESTERDAY} from '../builders';
import {
  advanceTime,
  enterText,
  openCustomer,
  openTab,
  press,
  pressButton,
} from '../interactions';
import {renderApp, setAppState} from '../renderApp';
import {createSeededStorage, loadStatuses} from './openRecords';

const MALFORMED_JSON = '[{"id":';
const TODAY_KEY = `dayLog/${TODAY}`;

function createRouteStorage() {
  const customers = buildRoute(2);
  return createSeededStorage({
    customers,
    settings: {...DEFAULT_SETTINGS, lastDayFilter: 1},
    lastOpenedDate: TODAY,
    dayLogs: [
      buildDayLog('2027-01-09', customers, ['03:01', '03:02']),
      buildDayLog(YESTERDAY, customers, ['04:01']),
      buildDayLog(TODAY, customers, ['05:01']),
    ],
  });
}

async function renderWithMalformedKey(key, options = {}) {
  const storage = await createRouteStorage();
  const originalJson = storage.values.get(key);
  storage.values.set(key, MALFORMED_JSON);
  return {...(await renderApp({storage, ...options})), originalJson};
}

describe.each([
  [
    'a failed read',
    'Your route can’t be opened',
    storage => (storage.failsReads = true),
  ],
  [
    'a malformed collection',
    'Your route can’t be opened',
    storage => storage.values.set('tips', MALFORMED_JSON),
  ],
  [
    'a missing collection',
    'Your route can’t be opened',
    storage => storage.values.delete('customers'),
  ],
  [
    'a newer format',
    'Update Porchlight',
    storage => storage.values.set('formatVersion', '2'),
  ],
])('%s at launch', (_, title, injectFault) => {
  let storage;

  beforeEach(async () => {
    storage = await createRouteStorage();
    injectFault(storage);
  });

  test(`shows "${title}" instead of the route`, async () => {
    await renderApp({storage});

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('never leads to a write', async () => {
    const setMany = jest.spyOn(storage, 'setMany');
    await renderApp({storage, now: `${TODAY}T23:59:30`});

    await pressButton('Try again');
    await advanceTime(60_000);
    await setAppState('background');
    await setAppState('active');

    expect(setMany).not.toHaveBeenCalled();
  });
});

test('Try again opens the route once storage can be read', async () => {
  const storage = await createRouteStorage();
  storage.failsReads = true;
  await renderApp({storage});
  storage.failsReads = false;

  await pressButton('Try again');

  await openTab('Today');
  expect(screen.getByText('1/2 remaining')).toBeVisible();
});

describe('an unreadable past log', () => {
  const key = `dayLog/${YESTERDAY}`;

  test('shows a message and is left as it is', async () => {
    const {storage} = await renderWithMalformedKey(key);

    await openTab('Logs');
    await pressButton(/10 January 2027/);

    expect(screen.getByText('This day’s log can’t be opened')).toBeVisible();
    expect(storage.values.get(key)).toBe(MALFORMED_JSON);
  });

  test('leaves the other days readable', async () => {
    await renderWithMalformedKey(key);

    await openTab('Logs');
    await pressButton(/ 9 January 2027/);

    expect(screen.getByText('03:02')).toBeVisible();
  });
});

describe('an unreadable log of today', () => {
  test('lists the stops without checkboxes and says why', async () => {
    await renderWithMalformedKey(TODAY_KEY);

    await openTab('Today');

    expect(
      screen.getByRole('alert', {name: /Today’s log can’t be opened/}),
    ).toBeVisible();
    expect(screen.getByText('2 Maple Avenue')).toBeVisible();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('is left as it is while customers are edited', async () => {
    const app = await renderWithMalformedKey(TODAY_KEY);

    await openCustomer('1 Maple Avenue');
    await pressButton(/^Edit/);
    await enterText('Address', '9 Elm Street');
    await pressButton('Save');

    const {customers} = await app.repository.loadCollections();
    expect(customers[0].address).toBe('9 Elm Street');
    expect(app.storage.values.get(TODAY_KEY)).toBe(MALFORMED_JSON);
  });

  test('opens with its deliveries when Try again succeeds', async () => {
    const {storage, originalJson} = await renderWithMalformedKey(TODAY_KEY);
    await openTab('Today');
    storage.values.set(TODAY_KEY, originalJson);

    await pressButton('Try again');

    expect(screen.getByText('05:01')).toBeVisible();
  });

  test('does not prevent the next day’s log', async () => {
    const app = await renderWithMalformedKey(TODAY_KEY, {
      now: `${TODAY}T23:59:30`,
    });

    await advanceTime(60_000);

    expect(await loadStatuses(app.repository, TOMORROW)).toEqual([
      'pending',
      'pending',
    ]);
  });
});

describe('a malformed summary index', () => {
  const key = 'summaries/2027';

  test('hides no day from Logs', async () => {
    await renderWithMalformedKey(key);

    await openTab('Logs');

    expect(screen.getAllByRole('button', {name: /January 2027/})).toHaveLength(
      3,
    );
  });

  test('is left as it is when a tick is saved', async () => {
    const app = await renderWithMalformedKey(key);

    await openTab('Today');
    await press('checkbox', '2 Maple Avenue');

    expect(await loadStatuses(app.repository, TODAY)).toEqual([
      'delivered',
      'delivered',
    ]);
    expect(app.storage.values.get(key)).toBe(MALFORMED_JSON);
  });
});
