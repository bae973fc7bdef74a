import {screen} from '@testing-library/react-native';
import {buildRoute, TODAY, TOMORROW} from '../builders';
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

const queryBanner = () =>
  screen.queryByRole('alert', {name: /aren’t saved yet/});

/** Ticks the first of two stops while storage is full. */
async function renderFailedTick(options = {}) {
  const app = await renderApp({customers: buildRoute(2), ...options});
  await openTab('Today');
  app.storage.failsWrites = true;
  await press('checkbox', '1 Maple Avenue');
  return app;
}

describe('a tick whose write fails', () => {
  test('stays on screen under a persistent banner', async () => {
    await renderFailedTick();

    await advanceTime(60_000);

    expect(
      screen.getByRole('checkbox', {name: '1 Maple Avenue'}),
    ).toBeChecked();
    expect(queryBanner()).toBeVisible();
  });

  test('keeps the banner when Retry fails too', async () => {
    await renderFailedTick();

    await pressButton('Retry');

    expect(queryBanner()).toBeVisible();
  });

  test('is written by Retry with its original time', async () => {
    const app = await renderFailedTick();
    await advanceTime(120_000);
    app.storage.failsWrites = false;

    await pressButton('Retry');

    const {entries} = await app.repository.loadDayLog(TODAY);
    expect(entries[0].deliveredAt).toContain(`${TODAY}T05:12`);
    expect(queryBanner()).toBeNull();
  });

  test('is included in a later write of another key', async () => {
    const app = await renderFailedTick();
    app.storage.failsWrites = false;

    await openTab('Map');
    await press('switch', 'Traffic');

    expect(await loadStatuses(app.repository, TODAY)).toEqual([
      'delivered',
      'pending',
    ]);
  });

  test('is written when the app moves to the background', async () => {
    const app = await renderFailedTick();
    app.storage.failsWrites = false;

    await setAppState('background');

    expect(await loadStatuses(app.repository, TODAY)).toEqual([
      'delivered',
      'pending',
    ]);
  });

  test('is written to its own day by a Retry after midnight', async () => {
    const app = await renderFailedTick({now: `${TODAY}T23:59:30`});
    await advanceTime(60_000);
    app.storage.failsWrites = false;

    await pressButton('Retry');

    expect(await loadStatuses(app.repository, TODAY)).toEqual([
      'delivered',
      'pending',
    ]);
    expect(await loadStatuses(app.repository, TOMORROW)).toEqual([
      'pending',
      'pending',
    ]);
  });

  test('is counted in Logs', async () => {
    await renderFailedTick();

    await openTab('Logs');

    expect(screen.getByText('1/2 delivered')).toBeVisible();
  });
});

test('a new log whose first write fails can be ticked and saved later', async () => {
  const storage = await createSeededStorage({customers: buildRoute(1)});
  storage.failsWrites = true;
  const app = await renderApp({storage});
  await openTab('Today');
  await press('checkbox', '1 Maple Avenue');
  storage.failsWrites = false;

  await pressButton('Retry');

  expect(await app.repository.loadSummaries()).toEqual([
    {date: TODAY, delivered: 1, total: 1, late: 0},
  ]);
});

describe('a form whose write fails', () => {
  async function renderFailedTip() {
    const app = await renderApp({customers: buildRoute(1)});
    await openCustomer('1 Maple Avenue');
    await pressButton('Add tip');
    await enterText('Amount', '5');
    app.storage.failsWrites = true;
    await pressButton('Save');
    return app;
  }

  test('stays open with its input and a message', async () => {
    await renderFailedTip();

    expect(screen.getByText(/Couldn’t save/)).toBeVisible();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  test('stores its record once when it is saved again', async () => {
    const app = await renderFailedTip();
    app.storage.failsWrites = false;

    await pressButton('Save');

    expect((await app.repository.loadCollections()).tips).toHaveLength(1);
  });
});
