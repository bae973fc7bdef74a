import {screen} from '@testing-library/react-native';
import {ValueTooLargeError} from '@/services/repository';
import {
  buildCustomer,
  buildRoute,
  buildTip,
  buildVacation,
  ORIGIN,
  TODAY,
  YESTERDAY,
} from '../builders';
import {
  enterText,
  openCustomer,
  openTab,
  press,
  pressButton,
} from '../interactions';
import {renderApp} from '../renderApp';
import {createSeededStorage, loadStatuses} from './openRecords';

const MAX_VALUE_BYTES = 1_800_000;

/** Returns `records` with the last one's `field` padded to `byteCount` of JSON. */
function padRecords(records, field, byteCount, character = 'x') {
  const missingBytes = byteCount - Buffer.byteLength(JSON.stringify(records));
  const characterBytes = Buffer.byteLength(character);
  const padding =
    character.repeat(Math.floor(missingBytes / characterBytes)) +
    'x'.repeat(missingBytes % characterBytes);
  const last = records.at(-1);
  return [...records.slice(0, -1), {...last, [field]: last[field] + padding}];
}

describe('the customer limit', () => {
  async function addCustomerToRoute(customerCount) {
    const app = await renderApp({
      customers: buildRoute(customerCount, () => ({days: [0]})),
    });
    await app.locationSource.emitFix();
    await app.routeMap.longPress(ORIGIN);
    const previousValues = new Map(app.storage.values);
    await pressButton('Save');
    return {...app, previousValues};
  }

  test('admits customer 3,000', async () => {
    const {repository} = await addCustomerToRoute(2999);

    expect((await repository.loadCollections()).customers).toHaveLength(3000);
  });

  test('refuses customer 3,001 with a message and changes nothing', async () => {
    const {storage, previousValues} = await addCustomerToRoute(3000);

    expect(screen.getByText(/holds up to 3,?000 customers/)).toBeVisible();
    expect(storage.values).toEqual(previousValues);
  });
});

describe.each(['x', 'é', '李', '📰'])('a value filled with "%s"', character => {
  const buildTips = byteCount =>
    padRecords([buildTip(buildCustomer())], 'note', byteCount, character);

  test('is stored at exactly 1.8 MB of UTF-8', async () => {
    const storage = await createSeededStorage({
      tips: buildTips(MAX_VALUE_BYTES),
    });

    expect(Buffer.byteLength(storage.values.get('tips'))).toBe(MAX_VALUE_BYTES);
  });

  test('is refused at one byte more', async () => {
    await expect(
      createSeededStorage({tips: buildTips(MAX_VALUE_BYTES + 1)}),
    ).rejects.toThrow(ValueTooLargeError);
  });
});

test('a form that would pass 1.8 MB shows a message and changes nothing', async () => {
  const customers = buildRoute(2);
  const tips = padRecords([buildTip(customers[1])], 'note', MAX_VALUE_BYTES);
  const {storage} = await renderApp({customers, tips});
  const previousValues = new Map(storage.values);

  await openCustomer('1 Maple Avenue');
  await pressButton('Add tip');
  await enterText('Amount', '5');
  await pressButton('Save');

  expect(screen.getByText(/no room for more records/)).toBeVisible();
  expect(storage.values).toEqual(previousValues);
});

describe('an immediate change that would pass 1.8 MB', () => {
  /** Ending a vacation replaces `null` with a date, which is longer. */
  async function endVacationAtLimit() {
    const customers = buildRoute(2);
    const vacation = buildVacation(customers[0], {startDate: YESTERDAY});
    const vacations = padRecords([vacation], 'id', MAX_VALUE_BYTES);
    const app = await renderApp({customers, vacations});
    await openCustomer(/^1 Maple Avenue/);
    await press('switch', 'Vacation');
    return app;
  }

  test('is refused with a message', async () => {
    await endVacationAtLimit();

    expect(
      screen.getByRole('alert', {name: /no room for this change/}),
    ).toBeVisible();
    expect(screen.getByRole('switch', {name: 'Vacation'})).toBeChecked();
  });

  test('does not block later writes', async () => {
    const app = await endVacationAtLimit();

    await pressButton('Back');
    await openTab('Today');
    await press('checkbox', '2 Maple Avenue');

    expect(await loadStatuses(app.repository, TODAY)).toEqual(['delivered']);
  });
});
