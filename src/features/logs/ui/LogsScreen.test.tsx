import {screen} from '@testing-library/react-native';
import {buildDayLog, buildRoute, TODAY, YESTERDAY} from '@test/builders';
import {
  advanceTime,
  enterText,
  getHouseNumbers,
  openCustomer,
  openTab,
  press,
  pressButton,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(text => text.props.children);
}

describe('the list', () => {
  test('groups the days by month, today first', async () => {
    const customers = buildRoute(2);
    await renderApp({
      customers,
      dayLogs: [
        buildDayLog('2026-12-31', customers, ['04:00', '04:01']),
        buildDayLog(YESTERDAY, customers, ['04:00', 'skipped']),
      ],
    });

    await openTab('Logs');

    expect(getTexts(/ 20\d\d$| delivered$/)).toEqual([
      'January 2027',
      '0/2 delivered',
      '1/2 delivered',
      'December 2026',
      '2/2 delivered',
    ]);
  });

  test('omits days without stops', async () => {
    await renderApp({dayLogs: [buildDayLog(YESTERDAY, [])]});

    await openTab('Logs');

    expect(screen.getByText('No logs yet')).toBeVisible();
  });

  test('reads no day log', async () => {
    const customers = buildRoute(1);
    const app = await renderApp({
      customers,
      dayLogs: [buildDayLog(YESTERDAY, customers)],
    });
    const getMany = jest.spyOn(app.storage, 'getMany');

    await openTab('Logs');

    expect(getMany.mock.calls.flat(2).join()).not.toContain(YESTERDAY);
  });

  test('shows a tick made since the last visit', async () => {
    await renderApp({customers: buildRoute(2)});
    await openTab('Logs');
    await openTab('Today');
    await press('checkbox', '1 Maple Avenue');

    await openTab('Logs');

    expect(screen.getByText('1/2 delivered')).toBeVisible();
  });

  test('reflects an Undo while it is open', async () => {
    await renderApp({customers: buildRoute(2)});
    await pressButton('Delivered');
    await openTab('Logs');

    await pressButton('Undo');

    expect(screen.getByText('0/2 delivered')).toBeVisible();
  });

  test('gains the new day at midnight while it is open', async () => {
    await renderApp({customers: buildRoute(1), now: `${TODAY}T23:59:58`});
    await openTab('Logs');

    await advanceTime(4000);

    expect(screen.getByRole('button', {name: /12 January/})).toBeVisible();
  });

  test('a failed read can be retried', async () => {
    const app = await renderApp({customers: buildRoute(1)});
    app.storage.failsReads = true;
    await openTab('Logs');
    app.storage.failsReads = false;

    await pressButton('Try again');

    expect(screen.getByText('0/1 delivered')).toBeVisible();
  });
});

describe('a day log', () => {
  function renderWithHistory() {
    const customers = buildRoute(3, () => ({targetTime: '05:00'}));
    const results = ['05:01', 'skipped', 'pending'];
    return renderApp({
      customers,
      dayLogs: [buildDayLog(YESTERDAY, customers, results)],
    });
  }

  async function openLog(name = /10 January/) {
    await openTab('Logs');
    await pressButton(name);
  }

  test('shows the result of each stop', async () => {
    await renderWithHistory();

    await openLog();

    const rows = screen.getAllByRole('listitem');
    expect(rows[0]).toHaveTextContent(/by 05:00.*05:01.*Late/);
    expect(rows[1]).toHaveTextContent(/Skipped/);
    expect(rows[2]).toHaveTextContent(/Not delivered/);
  });

  test('of today shows pending stops as still to do', async () => {
    await renderWithHistory();

    await openLog(/11 January/);

    expect(screen.getAllByText('Still to do')).toHaveLength(3);
  });

  test('keeps the address of a customer who was edited', async () => {
    await renderWithHistory();
    await openCustomer('3 Maple Avenue');
    await pressButton('Edit');
    await enterText('Address', '30 Maple Avenue');
    await pressButton('Save');
    await pressButton('Back');
    expect(getHouseNumbers()).toEqual([1, 2, 30]);

    await openLog();

    expect(getHouseNumbers()).toEqual([1, 2, 3]);
  });

  test('keeps the stop of a customer who was deleted', async () => {
    await renderWithHistory();
    await openCustomer('2 Maple Avenue');
    await pressButton('Delete customer');
    await pressButton('Delete');

    await openLog();

    expect(getHouseNumbers()).toEqual([1, 2, 3]);
  });

  test('keeps the route order of its day', async () => {
    const customers = buildRoute(3);
    await renderApp({
      customers: buildRoute(3, index => ({
        id: customers[index].id,
        routeOrder: 3 - index,
      })),
      dayLogs: [buildDayLog(YESTERDAY, customers)],
    });

    await openLog();

    expect(getHouseNumbers()).toEqual([1, 2, 3]);
  });

  test('that cannot be read says so', async () => {
    const app = await renderWithHistory();
    await openTab('Logs');
    app.storage.failsReads = true;

    await pressButton(/10 January/);

    expect(screen.getByText('This day’s log can’t be opened')).toBeVisible();
  });
});
