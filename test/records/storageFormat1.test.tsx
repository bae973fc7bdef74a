import {screen} from '@testing-library/react-native';
import {summarizeDayLog} from '@/entities/day-log/dayLog';
import {createRepository} from '@/services/storage/createRepository';
import {createMemoryStorage} from '../fakes/memoryStorage';
import fixture from '../fixtures/storage-format-1.json';
import {
  openCustomer,
  openTab,
  press,
  pressButton,
  withinRegion,
} from '../interactions';
import {renderApp} from '../renderApp';
import {loadStatuses} from './openRecords';

// The fixture stands for installed phones. Never edit or regenerate it.

const LAST_DATE = '2027-01-11';
const SUMMARIES = [
  {date: '2026-12-30', delivered: 3, total: 5, late: 1},
  {date: '2026-12-31', delivered: 4, total: 4, late: 0},
  {date: '2027-01-10', delivered: 2, total: 5, late: 1},
  {date: LAST_DATE, delivered: 1, total: 3, late: 0},
];

describe('the repository', () => {
  const openRepository = () => createRepository(createMemoryStorage(fixture));

  test.each([
    ['customers', 5],
    ['vacations', 3],
    ['tips', 2],
    ['complaints', 5],
  ])('reads every field of the %s', async (name, recordCount) => {
    const collections = await openRepository().loadCollections();

    expect(collections[name]).toHaveLength(recordCount);
    expect(collections[name]).toMatchObject(JSON.parse(fixture[name]));
  });

  test('reads the settings', async () => {
    const {settings} = await openRepository().loadCollections();

    expect(settings).toMatchObject(JSON.parse(fixture.settings));
  });

  test('reads the summaries of both years', async () => {
    expect(await openRepository().loadSummaries()).toEqual(SUMMARIES);
  });

  test.each(SUMMARIES)('reads the log of $date', async summary => {
    const dayLog = await openRepository().loadDayLog(summary.date);

    expect(summarizeDayLog(dayLog)).toEqual(summary);
  });

  test('reads every field of a log entry', async () => {
    const {entries} = await openRepository().loadDayLog('2026-12-30');

    expect(entries[0]).toEqual({
      id: '2026-12-30/KMdbyjrIMhX4',
      dayLogId: '2026-12-30',
      customerId: 'KMdbyjrIMhX4',
      status: 'delivered',
      deliveredAt: '2026-12-30T04:41:07-06:00',
      targetTimeSnapshot: '05:00',
      addressSnapshot: '12 Maple Avenue',
    });
  });
});

describe('the App', () => {
  const renderFixture = () =>
    renderApp({
      storage: createMemoryStorage(fixture),
      now: `${LAST_DATE}T05:12:00`,
    });

  test('opens it without changing a value', async () => {
    const {storage} = await renderFixture();

    expect(Object.fromEntries(storage.values)).toEqual(fixture);
  });

  test('continues the route that was under way', async () => {
    const {repository} = await renderFixture();
    await openTab('Today');

    await press('checkbox', '3 Elm Street');

    expect(await loadStatuses(repository, LAST_DATE)).toEqual([
      'delivered',
      'skipped',
      'delivered',
    ]);
  });

  test('shows a customer’s tips and complaints', async () => {
    await renderFixture();

    await openCustomer(/12 Maple Avenue/);

    expect(screen.getByLabelText('Total 22.50')).toBeVisible();
    expect(
      withinRegion('Complaints').getByText('No paper on Saturday'),
    ).toBeVisible();
  });

  test('shows last year’s delivery to a deleted customer', async () => {
    await renderFixture();

    await openTab('Logs');
    await pressButton(/30 December 2026, 3\/5 delivered, 1 late/);

    expect(screen.getByText('9 Oak Lane')).toBeVisible();
    expect(screen.getByText('04:52')).toBeVisible();
  });
});
