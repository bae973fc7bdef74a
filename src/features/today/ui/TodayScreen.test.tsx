import {screen} from '@testing-library/react-native';
import {buildCustomer, buildDayLog, buildRoute, TODAY} from '@test/builders';
import {
  advanceTime,
  getHouseNumbers,
  openTab,
  press,
  pressButton,
  withinRegion,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function openToday(options) {
  const app = await renderApp(options);
  await openTab('Today');
  return app;
}

const getCheckbox = name => screen.getByRole('checkbox', {name});

describe('ticking', () => {
  test('a row shows its number, target time and papers', async () => {
    await openToday({
      customers: [buildCustomer({targetTime: '05:30', copies: 2})],
    });

    expect(screen.getByText('1 · by 05:30 · 2 × Herald')).toBeVisible();
  });

  test('unticking clears the time', async () => {
    await openToday({customers: buildRoute(2)});
    await press('checkbox', '1 Maple Avenue');

    await press('checkbox', '1 Maple Avenue');

    expect(screen.queryByText('05:12')).toBeNull();
    expect(screen.getByText('2/2 remaining')).toBeVisible();
  });

  test('a delivery within the target minute has no late flag', async () => {
    await openToday({
      now: `${TODAY}T05:00:59`,
      customers: [buildCustomer({targetTime: '05:00'})],
    });

    await press('checkbox', '1 Maple Avenue');

    expect(screen.getByText('05:00')).toBeVisible();
    expect(screen.queryByText('Late')).toBeNull();
  });

  test('a delivery on the map is ticked in the list', async () => {
    await renderApp({customers: buildRoute(2)});
    await pressButton('Delivered');

    await openTab('Today');

    expect(getCheckbox('1 Maple Avenue')).toBeChecked();
  });

  test('a tick in the list advances the card on the map', async () => {
    await openToday({customers: buildRoute(2)});
    await press('checkbox', '1 Maple Avenue');

    await openTab('Map');

    expect(withinRegion('Next stop').getByText('2 Maple Avenue')).toBeVisible();
  });

  test('a row opens its customer', async () => {
    await openToday({customers: buildRoute(2)});

    await pressButton(/^2 Maple Avenue, stop 2/);

    expect(screen.getByRole('heading', {name: '2 Maple Avenue'})).toBeVisible();
  });
});

describe('skipping', () => {
  async function skipSecondStop() {
    await openToday({customers: buildRoute(3)});
    await pressButton('Skip 2 Maple Avenue');
  }

  test('a skipped stop stays in the list and in the total', async () => {
    await skipSecondStop();

    expect(getHouseNumbers()).toEqual([1, 2, 3]);
    expect(getCheckbox('2 Maple Avenue')).toBeDisabled();
    expect(screen.getByText('2/3 remaining')).toBeVisible();
    expect(screen.getByText('1 skipped')).toBeVisible();
  });

  test('Undo works just before 5 s', async () => {
    await skipSecondStop();
    await advanceTime(4999);

    await pressButton('Undo');

    expect(screen.getByText('3/3 remaining')).toBeVisible();
  });

  test('Undo is gone at 5 s', async () => {
    await skipSecondStop();

    await advanceTime(5000);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });

  test('Undo applies to the latest skip, for its own 5 s', async () => {
    await skipSecondStop();
    await advanceTime(4000);
    await pressButton('Skip 3 Maple Avenue');
    await advanceTime(4000);

    await pressButton('Undo');

    expect(getCheckbox('2 Maple Avenue')).toBeDisabled();
    expect(getCheckbox('3 Maple Avenue')).toBeEnabled();
  });

  test('Restore works after Undo has expired', async () => {
    await skipSecondStop();
    await advanceTime(5000);

    await pressButton('Restore 2 Maple Avenue');

    expect(screen.getByText('3/3 remaining')).toBeVisible();
  });

  test('Restore withdraws the Undo of that stop', async () => {
    await skipSecondStop();

    await pressButton('Restore 2 Maple Avenue');

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });
});

describe('a delivered stop that is no longer scheduled', () => {
  async function openWithDeletedCustomer() {
    const customers = buildRoute(2);
    await openToday({
      customers: customers.slice(1),
      dayLogs: [buildDayLog(TODAY, customers, ['04:30'])],
    });
  }

  test('stays in the list', async () => {
    await openWithDeletedCustomer();

    expect(getCheckbox('1 Maple Avenue')).toBeChecked();
    expect(screen.getByText('1 · Customer deleted')).toBeVisible();
  });

  test('is removed when unticked', async () => {
    await openWithDeletedCustomer();

    await press('checkbox', '1 Maple Avenue');

    expect(getHouseNumbers()).toEqual([2]);
  });
});

describe('another day', () => {
  async function openTuesday() {
    await renderApp({customers: buildRoute(2, index => ({days: [index + 1]}))});
    await press('radio', 'Tue');
    await openTab('Today');
  }

  test('lists the stops of that date without tick or skip', async () => {
    await openTuesday();

    expect(screen.getByText('12 Jan · 1 stop')).toBeVisible();
    expect(getHouseNumbers()).toEqual([2]);
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('button', {name: /^Skip/})).toBeNull();
  });

  test('"Back to today" returns to the log', async () => {
    await openTuesday();

    await pressButton('Back to today');

    expect(getCheckbox('1 Maple Avenue')).toBeVisible();
  });
});

describe('empty states', () => {
  test('without customers, explains how to add one', async () => {
    await openToday({});

    expect(screen.getByText(/^Long-press a house on the map/)).toBeVisible();
  });

  test('without stops today, leads to tomorrow', async () => {
    await openToday({customers: [buildCustomer({days: [2]})]});
    expect(screen.getByText('No deliveries scheduled today.')).toBeVisible();

    await pressButton('See tomorrow');

    expect(getHouseNumbers()).toEqual([1]);
  });
});
