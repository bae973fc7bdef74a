import {screen} from '@testing-library/react-native';
import {buildDayLog, buildRoute, TODAY, YESTERDAY} from '../builders';
import {advanceTime, openTab, press} from '../interactions';
import {loadStatuses} from '../records/openRecords';
import {renderApp} from '../renderApp';
import {setClock} from './clock';

const DATE_CHECK_INTERVAL_MS = 60_000;

let app;

beforeEach(async () => {
  const customers = buildRoute(2);
  const dayLogs = [buildDayLog(YESTERDAY, customers, ['04:01'])];
  app = await renderApp({customers, dayLogs});
  setClock(`${YESTERDAY}T05:30:00`);
});

test('the earlier log reopens with its deliveries', async () => {
  await advanceTime(DATE_CHECK_INTERVAL_MS);

  await openTab('Today');

  expect(screen.getByText('1/2 remaining')).toBeVisible();
  expect(screen.getByText('04:01')).toBeVisible();
});

test('a tick goes to the earlier log only', async () => {
  await advanceTime(DATE_CHECK_INTERVAL_MS);
  await openTab('Today');

  await press('checkbox', '2 Maple Avenue');

  expect(await loadStatuses(app.repository, YESTERDAY)).not.toContain(
    'pending',
  );
  expect(await loadStatuses(app.repository, TODAY)).not.toContain('delivered');
});

test('a restart selects the earlier day', async () => {
  await app.restart();

  expect(screen.getByRole('radio', {name: 'Sun'})).toBeChecked();
});

test('a restart after the clock is corrected selects the later day', async () => {
  await advanceTime(DATE_CHECK_INTERVAL_MS);
  setClock(`${TODAY}T05:40:00`);

  await app.restart();

  expect(screen.getByRole('radio', {name: 'Mon'})).toBeChecked();
});
