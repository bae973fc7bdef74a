import {screen} from '@testing-library/react-native';
import {buildRoute, ORIGIN, TODAY, TOMORROW} from '../builders';
import {
  advanceTime,
  enterText,
  openCustomer,
  openTab,
  press,
  pressButton,
} from '../interactions';
import {loadStatuses} from '../records/openRecords';
import {renderApp, setAppState} from '../renderApp';
import {loadLogDates, queryNewDayNotice, setClock} from './clock';

const MS_UNTIL_MIDNIGHT = 2000;

let app;

beforeEach(async () => {
  app = await renderApp({customers: buildRoute(2), now: `${TODAY}T23:59:58`});
});

async function changeFilterAndStopFollowing() {
  await press('radio', 'Fri');
  await app.routeMap.dragTo(ORIGIN);
}

async function loadFollowMode() {
  return (await app.repository.loadCollections()).settings.followOn;
}

describe('with the app open', () => {
  test('the new day is announced at midnight and not before', async () => {
    await advanceTime(MS_UNTIL_MIDNIGHT - 1);
    expect(queryNewDayNotice()).toBeNull();

    await advanceTime(1);

    expect(queryNewDayNotice()).toHaveTextContent(/Tuesday 12 January/);
  });

  test('the route starts again and the old log keeps its deliveries', async () => {
    await openTab('Today');
    await press('checkbox', '1 Maple Avenue');

    await advanceTime(MS_UNTIL_MIDNIGHT);

    expect(screen.getByText('2/2 remaining')).toBeVisible();
    expect(await loadStatuses(app.repository, TODAY)).toEqual([
      'delivered',
      'pending',
    ]);
  });

  test('the day filter and follow mode are reset', async () => {
    await changeFilterAndStopFollowing();

    await advanceTime(MS_UNTIL_MIDNIGHT);

    expect(screen.getByRole('radio', {name: 'Tue'})).toBeChecked();
    expect(await loadFollowMode()).toBe(true);
  });

  test('a tap on yesterday’s row ticks neither day', async () => {
    await openTab('Today');
    setClock(`${TOMORROW}T00:00:01`);

    await press('checkbox', '1 Maple Avenue');

    expect(await loadStatuses(app.repository, TODAY)).not.toContain(
      'delivered',
    );
    expect(await loadStatuses(app.repository, TOMORROW)).not.toContain(
      'delivered',
    );
    expect(queryNewDayNotice()).toBeVisible();
  });

  test('yesterday’s Undo is withdrawn', async () => {
    await openTab('Today');
    await pressButton('Skip 1 Maple Avenue');

    await advanceTime(MS_UNTIL_MIDNIGHT);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  test('a form saved after midnight changes only the new day’s log', async () => {
    await openCustomer('1 Maple Avenue');
    await pressButton(/^Edit/);
    await enterText('Address', '9 Elm Street');
    setClock(`${TOMORROW}T00:00:01`);

    await pressButton('Save');

    const oldLog = await app.repository.loadDayLog(TODAY);
    const newLog = await app.repository.loadDayLog(TOMORROW);
    expect(oldLog.entries[0].addressSnapshot).toBe('1 Maple Avenue');
    expect(newLog.entries[0].addressSnapshot).toBe('9 Elm Street');
  });
});

describe('with the app in the background', () => {
  const THREE_DAYS_MS = 3 * 24 * 3_600_000;

  test('no log is created for the days on which it is not opened', async () => {
    await setAppState('background');
    await advanceTime(THREE_DAYS_MS);

    await setAppState('active');

    expect(await loadLogDates(app.repository)).toEqual([TODAY, '2027-01-14']);
  });

  test('the new day is announced on return', async () => {
    await setAppState('background');
    await advanceTime(THREE_DAYS_MS);

    await setAppState('active');

    expect(queryNewDayNotice()).toHaveTextContent(/Thursday 14 January/);
  });
});

describe('a restart', () => {
  test('within the day keeps the day filter and follow mode', async () => {
    await changeFilterAndStopFollowing();

    await app.restart();

    expect(screen.getByRole('radio', {name: 'Fri'})).toBeChecked();
    expect(await loadFollowMode()).toBe(false);
  });

  test('on a new day resets them', async () => {
    await changeFilterAndStopFollowing();
    setClock(`${TOMORROW}T03:00:00`);

    await app.restart();

    expect(screen.getByRole('radio', {name: 'Tue'})).toBeChecked();
    expect(await loadFollowMode()).toBe(true);
  });
});
