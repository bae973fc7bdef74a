import {screen} from '@testing-library/react-native';
import {buildRoute, TODAY} from '../builders';
import {openTab, press, pressButton} from '../interactions';
import {renderApp, setAppState} from '../renderApp';
import {loadStatuses} from './openRecords';

let app;

beforeEach(async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  app = await renderApp({customers: buildRoute(2)});
  await openTab('Today');
});

afterEach(() => jest.mocked(console.error).mockRestore());

/** Leaving Today releases the keep-awake lock from a React effect. */
async function crashApp() {
  app.device.setKeepAwake.mockImplementationOnce(() => {
    throw new Error('Injected native module failure.');
  });
  await openTab('Logs');
}

async function tickWithFailedWrite() {
  app.storage.failsWrites = true;
  await press('checkbox', '1 Maple Avenue');
  app.storage.failsWrites = false;
}

test('a crash shows the recovery screen and changes nothing', async () => {
  const expectedValues = new Map(app.storage.values);

  await crashApp();

  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(app.storage.values).toEqual(expectedValues);
});

test('Try again returns to the route with an unsaved tick', async () => {
  await tickWithFailedWrite();
  await crashApp();

  await pressButton('Try again');

  await openTab('Today');
  expect(screen.getByRole('checkbox', {name: '1 Maple Avenue'})).toBeChecked();
});

test('leaving the app from the recovery screen writes an unsaved tick', async () => {
  await tickWithFailedWrite();
  await crashApp();

  await setAppState('background');

  expect(await loadStatuses(app.repository, TODAY)).toEqual([
    'delivered',
    'pending',
  ]);
});
