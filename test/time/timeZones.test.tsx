/** @jest-environment ./test/time/timeZoneEnvironment.js */
import {screen} from '@testing-library/react-native';
import {buildCustomer, TODAY, TOMORROW} from '../builders';
import {advanceTime, openTab, press, pressButton} from '../interactions';
import {renderApp} from '../renderApp';
import {loadLogDates, setClock, setTimeZone} from './clock';

async function tickStop() {
  await openTab('Today');
  await press('checkbox', '1 Maple Avenue');
}

async function loadDeliveryTimestamp(app, date) {
  return (await app.repository.loadDayLog(date)).entries[0].deliveredAt;
}

describe.each([
  ['Pacific/Auckland', '+13:00'],
  ['Australia/Adelaide', '+10:30'],
  ['America/Los_Angeles', '-08:00'],
])('in %s', (timeZone, offset) => {
  beforeEach(() => setTimeZone(timeZone));

  // In each zone, one of these times falls on another date in UTC.
  test.each(['00:30', '23:30'])(
    'a delivery at %s is logged on the local Monday with its offset',
    async time => {
      const timestamp = `${TODAY}T${time}:00${offset}`;
      const app = await renderApp({
        customers: [buildCustomer({days: [1]})],
        now: timestamp,
      });

      await tickStop();

      expect(await loadDeliveryTimestamp(app, TODAY)).toBe(timestamp);
    },
  );

  test('the day changes at local midnight', async () => {
    const app = await renderApp({now: `${TODAY}T23:59:59${offset}`});

    await advanceTime(1000);

    expect(await loadLogDates(app.repository)).toEqual([TODAY, TOMORROW]);
  });
});

test('a log reads the same in another zone', async () => {
  setTimeZone('Pacific/Auckland');
  const app = await renderApp({
    customers: [buildCustomer({targetTime: '05:30'})],
  });
  await tickStop();
  setTimeZone('America/Los_Angeles');
  setClock('2027-01-13T05:00:00');
  await app.restart();

  await openTab('Logs');
  await pressButton('Monday 11 January 2027, 1/1 delivered, 0 late');

  expect(screen.getByText('05:12')).toBeVisible();
  expect(screen.queryByText('Late')).toBeNull();
});

describe('daylight saving', () => {
  beforeEach(() => setTimeZone('America/New_York'));

  test.each([
    ['23-hour', '2027-03-14', 23, '2027-03-15'],
    ['25-hour', '2027-11-07', 25, '2027-11-08'],
  ])('the %s day ends at midnight', async (_, date, hourCount, nextDate) => {
    const app = await renderApp({now: `${date}T00:00:00`});
    await advanceTime(hourCount * 3_600_000 - 1);
    expect(await loadLogDates(app.repository)).toEqual([date]);

    await advanceTime(1);

    expect(await loadLogDates(app.repository)).toEqual([date, nextDate]);
  });

  test.each([
    ['after the skipped hour', '2027-03-14T03:05:00-04:00', '02:30', 1],
    ['in the first 01:00 hour', '2027-11-07T01:40:00-04:00', '01:30', 1],
    ['in the second 01:00 hour', '2027-11-07T01:10:00-05:00', '01:30', 0],
  ])(
    'a delivery %s is judged by the wall clock',
    async (_, now, targetTime, late) => {
      const app = await renderApp({
        customers: [buildCustomer({targetTime})],
        now,
      });

      await tickStop();

      expect(await loadDeliveryTimestamp(app, now.slice(0, 10))).toBe(now);
      expect(await app.repository.loadSummaries()).toMatchObject([{late}]);
    },
  );

  test.each([
    ['2027-03-13T23:30:00', /^15 Mar/],
    ['2027-11-06T00:30:00', /^8 Nov/],
  ])(
    'the day filter counts calendar days from %s',
    async (now, expectedDate) => {
      await renderApp({customers: [buildCustomer()], now});

      await press('radio', 'Mon');

      await openTab('Today');
      expect(screen.getByText(expectedDate)).toBeVisible();
    },
  );

  test('a day without a 00:00 starts at 01:00', async () => {
    setTimeZone('America/Santiago');
    const app = await renderApp({now: '2027-09-04T23:59:59-04:00'});

    await advanceTime(1000);

    const {createdAt} = await app.repository.loadDayLog('2027-09-05');
    expect(createdAt).toBe('2027-09-05T01:00:00-03:00');
  });
});
