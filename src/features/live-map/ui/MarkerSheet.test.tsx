import {screen} from '@testing-library/react-native';
import {
  buildCoordinate,
  buildCustomer,
  buildDayLog,
  buildRoute,
  TODAY,
} from '@test/builders';
import {
  getMarkerLabels,
  press,
  pressButton,
  withinRegion,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const getSheet = () => withinRegion('Stop details');

async function openSheetWithResult(result) {
  const customers = buildRoute(2);
  await renderApp({
    customers,
    dayLogs: [buildDayLog(TODAY, customers, [result])],
  });
  await pressButton(/^Stop 1/);
}

async function openSheetWithNeighbor(overrides) {
  await renderApp({
    customers: [
      buildCustomer(),
      buildCustomer({address: 'Flat B', ...overrides}),
    ],
  });
  await pressButton(/^Stop 1/);
}

describe('marker sheet', () => {
  test('shows the name, address, paper and target time', async () => {
    await renderApp({
      customers: [buildCustomer({name: 'Ada', targetTime: '05:30'})],
    });

    await pressButton(/^Stop 1/);

    expect(getSheet().getByText('Ada')).toBeVisible();
    expect(getSheet().getByText('1 Maple Avenue')).toBeVisible();
    expect(getSheet().getByText('1 × Herald')).toBeVisible();
    expect(getSheet().getByText('by 05:30')).toBeVisible();
  });

  test('delivers its own stop, not the next one', async () => {
    await renderApp({customers: buildRoute(2)});
    await pressButton(/^Stop 2/);

    await pressButton('Delivered');

    expect(getMarkerLabels()).toEqual([
      'Stop 1, 1 Maple Avenue, next',
      'Stop 2, 2 Maple Avenue, delivered',
    ]);
  });

  test('passes no second tap through to the card', async () => {
    await renderApp({customers: buildRoute(2)});
    await pressButton(/^Stop 2/);

    await pressButton('Delivered');
    await pressButton('Delivered');

    expect(screen.getByText('Next · 1 of 2 left')).toBeVisible();
  });

  test('shows the time of a delivered stop', async () => {
    await openSheetWithResult('04:41');

    expect(getSheet().getByText('04:41')).toBeVisible();
  });

  test.each([
    ['Undo', '04:41'],
    ['Restore', 'skipped'],
  ])('makes a stop pending again with %s', async (label, result) => {
    await openSheetWithResult(result);

    await pressButton(label);

    expect(getMarkerLabels()).toContain('Stop 1, 1 Maple Avenue, next');
  });

  test('has no Delivered button on another day', async () => {
    await renderApp({customers: buildRoute(1)});
    await press('radio', 'Tue');

    await pressButton(/^Stop 1/);

    expect(screen.queryByLabelText('Delivered')).toBeNull();
  });

  test('opens the customer with Details', async () => {
    await openSheetWithResult('pending');

    await pressButton('Details');

    expect(screen.getByRole('button', {name: 'Add tip'})).toBeVisible();
  });

  test('keeps the marker when the vacation form is left unsaved', async () => {
    await openSheetWithResult('pending');

    await press('switch', 'Vacation');
    await pressButton('Back');

    expect(getMarkerLabels()).toHaveLength(2);
  });
});

describe('customers at the same spot', () => {
  test.each([
    [4.9, 1],
    [5.1, 0],
  ])('a neighbor at %d m is listed %d times', async (north, expectedCount) => {
    await openSheetWithNeighbor(buildCoordinate({north}));

    expect(getSheet().queryAllByText('Flat B')).toHaveLength(expectedCount);
  });

  test('can be selected', async () => {
    await openSheetWithNeighbor();

    await pressButton(/^Flat B/);

    expect(getSheet().getByRole('heading')).toHaveTextContent('Flat B');
  });

  test('include one who is not due today', async () => {
    await openSheetWithNeighbor({days: [2]});

    expect(getSheet().getByText(/^Not due/)).toBeVisible();
  });
});
