import {screen} from '@testing-library/react-native';
import {
  buildComplaint,
  buildCoordinate,
  buildCustomer,
  buildRoute,
  buildTip,
  buildVacation,
} from '@test/builders';
import {
  getHouseNumbers,
  openCustomer,
  openTab,
  pressButton,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function openDetail(options) {
  const app = await renderApp(options);
  await openCustomer('1 Maple Avenue');
  return app;
}

async function deleteCustomer() {
  await pressButton('Delete customer');
  await pressButton('Delete');
}

test('shows every field', async () => {
  await openDetail({
    customers: [
      buildCustomer({
        name: 'Ada Park',
        days: [1, 3],
        copies: 2,
        targetTime: '05:30',
        notes: 'Side door',
      }),
    ],
  });

  for (const text of [
    '1 Maple Avenue',
    'Ada Park',
    'Blue',
    '2 × Herald',
    'by 05:30',
    'Side door',
    '1 of 1',
    '41.50000, -93.90000',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.getByRole('img', {name: 'Mon, Wed'})).toBeVisible();
});

describe('Show on map', () => {
  test('centers the map on the customer', async () => {
    const coordinate = buildCoordinate({north: 5000});
    const app = await openDetail({
      customers: [buildCustomer(coordinate), buildCustomer({address: '9 Oak'})],
    });

    await pressButton('Show on map');

    expect(screen.getByLabelText('Route map')).toBeVisible();
    expect(app.routeMap.getCamera().center.lat).toBeCloseTo(coordinate.lat, 2);
  });

  test('explains a missing marker', async () => {
    await openDetail({customers: [buildCustomer({days: [2]})]});

    await pressButton('Show on map');

    expect(screen.getByText('No marker here: not due on Monday')).toBeVisible();
  });
});

describe('deleting', () => {
  test('the confirmation says what goes and what stays', async () => {
    await openDetail({customers: buildRoute(1)});

    await pressButton('Delete customer');

    expect(
      screen.getByText(/tips, complaints and vacations\. Past logs stay/),
    ).toBeVisible();
  });

  test('Cancel keeps the customer', async () => {
    const app = await openDetail({customers: buildRoute(1)});
    await pressButton('Delete customer');

    await pressButton('Cancel');

    expect((await app.repository.loadCollections()).customers).toHaveLength(1);
  });

  test('returns to the list without the customer', async () => {
    await openDetail({customers: buildRoute(2)});

    await deleteCustomer();

    expect(getHouseNumbers()).toEqual([2]);
    expect(screen.getByText('Deleted 1 Maple Avenue')).toBeVisible();
  });

  test('removes the pending stop from today', async () => {
    await openDetail({customers: buildRoute(2)});

    await deleteCustomer();
    await openTab('Today');

    expect(screen.getByText('1/1 remaining')).toBeVisible();
  });

  test('removes the records of that customer only', async () => {
    const customers = buildRoute(2);
    const app = await openDetail({
      customers,
      tips: customers.map(customer => buildTip(customer)),
      complaints: customers.map(customer => buildComplaint(customer)),
      vacations: customers.map(customer => buildVacation(customer)),
    });

    await deleteCustomer();

    const expected = [{customerId: customers[1].id}];
    expect(await app.repository.loadCollections()).toMatchObject({
      tips: expected,
      complaints: expected,
      vacations: expected,
    });
  });

  test('a failed write keeps the customer and says so', async () => {
    const app = await openDetail({customers: buildRoute(1)});
    app.storage.failsWrites = true;

    await deleteCustomer();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete/);
    expect(screen.getByRole('heading', {name: '1 Maple Avenue'})).toBeVisible();
  });
});

test('repeats an address that is too long for the header', async () => {
  const address = '1 Maple Avenue, The Old Coach House, rear entrance';
  await renderApp({customers: [buildCustomer({address})]});

  await openCustomer(address);

  const lineLimits = screen
    .getAllByText(address)
    .map(text => text.props.numberOfLines);
  expect(lineLimits).toEqual([2, undefined]);
});
