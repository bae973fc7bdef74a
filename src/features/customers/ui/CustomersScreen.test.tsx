import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {
  buildCustomer,
  buildRoute,
  buildVacation,
  TOMORROW,
} from '@test/builders';
import {
  enterText,
  getHouseNumbers,
  openTab,
  pressButton,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

async function openCustomers(options) {
  await renderApp(options);
  await openTab('Customers');
}

const enterQuery = query => enterText('Search name or address', query);

test('a row shows the name, papers and delivery days', async () => {
  await openCustomers({
    customers: [buildCustomer({name: 'Ada Park', days: [0, 1]})],
  });

  expect(screen.getByText('Ada Park · 1 × Herald')).toBeVisible();
  expect(screen.getByRole('img', {name: 'Mon, Sun'})).toBeVisible();
});

test('only a running vacation has a badge', async () => {
  const customers = buildRoute(3);
  await openCustomers({
    customers,
    vacations: [
      buildVacation(customers[0]),
      buildVacation(customers[1], {endDate: '2027-01-15'}),
      buildVacation(customers[2], {startDate: TOMORROW}),
    ],
  });

  expect(screen.getAllByText('On vacation')).toHaveLength(1);
  expect(screen.getByText('Until 15 Jan')).toBeVisible();
  expect(screen.getByText('3 on the route · 2 on vacation')).toBeVisible();
});

test('search narrows the list', async () => {
  await openCustomers({
    customers: buildRoute(3, index => ({name: index === 1 ? 'Zoë' : null})),
  });

  await enterQuery(' ZOE ');

  expect(getHouseNumbers()).toEqual([2]);
});

test('a new query scrolls to the first match', async () => {
  await openCustomers({customers: buildRoute(3)});
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await enterQuery('maple');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
});

test('a search without matches can be cleared', async () => {
  await openCustomers({customers: buildRoute(2)});
  await enterQuery('birch');
  expect(screen.getByText('No customers match')).toBeVisible();

  await pressButton('Clear search');

  expect(getHouseNumbers()).toEqual([1, 2]);
});

test('without customers, explains how to add one', async () => {
  await openCustomers({});

  expect(screen.getByText(/^Long-press a house on the map/)).toBeVisible();
});

test('"+" opens the form with an empty address', async () => {
  await openCustomers({});

  await pressButton('Add customer');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
});
