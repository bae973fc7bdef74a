import {buildDayLog, buildRoute, TODAY, YESTERDAY} from '@test/builders';
import {countEntries, isDeliveryLate, setEntryStatus} from './dayLog';

const TIMESTAMP = `${TODAY}T05:12:00-06:00`;

describe('isDeliveryLate', () => {
  const [entry] = buildDayLog(TODAY, buildRoute(1)).entries;

  test.each([
    ['04:59:59', '05:00', false],
    ['05:00:59', '05:00', false],
    ['05:01:00', '05:00', true],
    ['00:01:00', '00:00', true],
    ['23:59:00', null, false],
  ])('%s for the target %s: %s', (time, targetTimeSnapshot, expected) => {
    const deliveredAt = `${TODAY}T${time}+09:00`;

    expect(isDeliveryLate({...entry, deliveredAt, targetTimeSnapshot})).toBe(
      expected,
    );
  });

  test('a pending entry is never late', () => {
    expect(isDeliveryLate({...entry, targetTimeSnapshot: '00:00'})).toBe(false);
  });
});

describe('setEntryStatus', () => {
  test.each([
    ['pending', 'delivered', TIMESTAMP],
    ['pending', 'skipped', null],
    ['04:00', 'pending', null],
    ['skipped', 'pending', null],
  ])('changes %s to %s', (result, status, deliveredAt) => {
    const dayLog = buildDayLog(TODAY, buildRoute(1), [result]);

    const {entries} = setEntryStatus(
      dayLog,
      dayLog.entries[0].id,
      status,
      TIMESTAMP,
    );

    expect(entries).toMatchObject([{status, deliveredAt}]);
  });

  test.each([
    ['04:00', 'delivered'],
    ['04:00', 'skipped'],
    ['skipped', 'delivered'],
    ['pending', 'pending'],
  ])('ignores %s to %s', (result, status) => {
    const dayLog = buildDayLog(TODAY, buildRoute(1), [result]);

    expect(
      setEntryStatus(dayLog, dayLog.entries[0].id, status, TIMESTAMP),
    ).toBe(dayLog);
  });

  test('ignores the entry id of another date', () => {
    const customers = buildRoute(1);
    const dayLog = buildDayLog(TODAY, customers);
    const [{id}] = buildDayLog(YESTERDAY, customers).entries;

    expect(setEntryStatus(dayLog, id, 'delivered', TIMESTAMP)).toBe(dayLog);
  });
});

test('countEntries includes skipped stops in the total', () => {
  const customers = buildRoute(4, () => ({targetTime: '05:00'}));
  const {entries} = buildDayLog(TODAY, customers, [
    '04:00',
    '06:00',
    'skipped',
  ]);

  expect(countEntries(entries)).toEqual({
    pending: 1,
    delivered: 2,
    skipped: 1,
    late: 1,
    total: 4,
  });
});
