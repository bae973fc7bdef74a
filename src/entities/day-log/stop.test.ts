import {buildDayLog, buildRoute, TODAY} from '@test/builders';
import {setEntryStatus} from './dayLog';
import {getLogStops, getScheduleStops} from './stop';

describe('getLogStops', () => {
  test('uses the address snapshot of a deleted customer', () => {
    const {entries} = buildDayLog(TODAY, buildRoute(1), ['05:00']);

    expect(getLogStops(entries, [], [])).toMatchObject([
      {address: '1 Maple Avenue', customer: null},
    ]);
  });

  test('replaces only the stop whose entry has changed', () => {
    const customers = buildRoute(2);
    const dayLog = buildDayLog(TODAY, customers);
    const previousStops = getLogStops(dayLog.entries, customers, []);
    const {entries} = setEntryStatus(
      dayLog,
      dayLog.entries[0].id,
      'skipped',
      dayLog.createdAt,
    );

    const stops = getLogStops(entries, customers, previousStops);

    expect(stops[0]).not.toBe(previousStops[0]);
    expect(stops[1]).toBe(previousStops[1]);
  });
});

test('getScheduleStops numbers the customers from 1, without entries', () => {
  expect(getScheduleStops(buildRoute(2))).toMatchObject([
    {number: 1, entry: null},
    {number: 2, entry: null},
  ]);
});
