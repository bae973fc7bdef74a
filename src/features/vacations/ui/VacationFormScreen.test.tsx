import {screen} from '@testing-library/react-native';
import {
  buildCustomer,
  buildDayLog,
  buildVacation,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@test/builders';
import {
  openCustomer,
  pickDateOrTime,
  press,
  pressButton,
} from '@test/interactions';
import {renderApp} from '@test/renderApp';

const customer = buildCustomer();

async function openDetail(records = {}) {
  const app = await renderApp({customers: [customer], ...records});
  await openCustomer(customer.address);
  return app;
}

async function openForm(records = {}) {
  const app = await openDetail(records);
  await press('switch', 'Vacation');
  return app;
}

const getSwitch = () => screen.getByRole('switch', {name: 'Vacation'});

test('"1 week" covers seven days including the first', async () => {
  await openForm();

  await pressButton('1 week');
  expect(screen.getByText(/from Monday 18 January/)).toBeVisible();
  await pressButton('Save');

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText('Until 17 Jan')).toBeVisible();
});

test('the last day can be cleared', async () => {
  await openForm();
  await pressButton('1 week');

  await pressButton('Clear last day away');
  await pressButton('Save');

  expect(screen.getByText('No end date')).toBeVisible();
});

test('leaving the form keeps the switch off', async () => {
  await openForm();

  await pressButton('Back');

  expect(getSwitch()).not.toBeChecked();
});

test('correcting the first day clears the error on the last day', async () => {
  await openForm();
  await pressButton('1 day');
  await pickDateOrTime('First day away', TOMORROW);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/before the first day/);

  await pickDateOrTime('First day away', TODAY);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a vacation from today keeps a delivery already made', async () => {
  const app = await openForm({
    dayLogs: [buildDayLog(TODAY, [customer], ['04:00'])],
  });

  await pressButton('Save');

  expect((await app.repository.loadDayLog(TODAY)).entries).toMatchObject([
    {status: 'delivered'},
  ]);
});

test('an upcoming vacation is listed while the switch stays off', async () => {
  await openForm();

  await pickDateOrTime('First day away', '2027-01-20');
  await pickDateOrTime('Last day away', '2027-01-25');
  await pressButton('Save');

  expect(screen.getByText('Away 20 Jan – 25 Jan')).toBeVisible();
  expect(getSwitch()).not.toBeChecked();
});

test('an upcoming vacation can be cancelled', async () => {
  await openDetail({
    vacations: [buildVacation(customer, {startDate: TOMORROW})],
  });

  await pressButton('Cancel vacation from 12 Jan');

  expect(screen.queryByText(/^Away/)).toBeNull();
});

test('switching off ends a running vacation yesterday', async () => {
  const app = await openDetail({
    vacations: [buildVacation(customer, {startDate: '2027-01-05'})],
  });

  await press('switch', 'Vacation');

  expect((await app.repository.loadCollections()).vacations).toMatchObject([
    {endDate: YESTERDAY},
  ]);
});
