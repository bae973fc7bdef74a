import {
  buildCustomer,
  buildDayLog,
  buildRoute,
  buildVacation,
  TODAY,
} from '@test/builders';
import {syncDayLog} from './syncDayLog';

function getAddresses({entries}) {
  return entries.map(entry => entry.addressSnapshot);
}

test('adds a pending entry per scheduled customer, in route order', () => {
  const customers = [
    buildCustomer({address: 'B', routeOrder: 2}),
    buildCustomer({address: 'Tuesday only', days: [2]}),
    buildCustomer({address: 'A', routeOrder: 1}),
  ];

  const {entries} = syncDayLog(buildDayLog(TODAY, []), customers, []);

  expect(entries).toMatchObject([
    {addressSnapshot: 'A', status: 'pending'},
    {addressSnapshot: 'B', status: 'pending'},
  ]);
});

test('returns the same log when nothing has changed', () => {
  const customers = buildRoute(3);
  const dayLog = buildDayLog(TODAY, customers, ['04:00', 'skipped']);

  expect(syncDayLog(dayLog, customers, [])).toBe(dayLog);
});

describe('after an edit', () => {
  const customer = buildCustomer({address: 'Old', targetTime: '05:00'});
  const editedCustomer = {...customer, address: 'New', targetTime: '06:00'};

  test.each(['pending', 'skipped'])('a %s entry takes the changes', status => {
    const dayLog = buildDayLog(TODAY, [customer], [status]);

    expect(syncDayLog(dayLog, [editedCustomer], []).entries).toMatchObject([
      {status, addressSnapshot: 'New', targetTimeSnapshot: '06:00'},
    ]);
  });

  test('a delivered entry keeps its snapshots', () => {
    const dayLog = buildDayLog(TODAY, [customer], ['04:00']);

    expect(syncDayLog(dayLog, [editedCustomer], [])).toBe(dayLog);
  });
});

describe('when no longer scheduled', () => {
  const customers = buildRoute(3);

  test.each([
    [
      'a vacation',
      customers,
      customers.map(customer => buildVacation(customer)),
    ],
    [
      'a removed weekday',
      customers.map(customer => ({...customer, days: [2]})),
      [],
    ],
    ['a deletion', [], []],
  ])('%s leaves only the delivered entry', (_, newCustomers, vacations) => {
    const dayLog = buildDayLog(TODAY, customers, [
      'skipped',
      '04:00',
      'pending',
    ]);

    expect(getAddresses(syncDayLog(dayLog, newCustomers, vacations))).toEqual([
      '2 Maple Avenue',
    ]);
  });

  test('the delivery to a deleted customer keeps its index', () => {
    const dayLog = buildDayLog(TODAY, customers, ['pending', '04:00']);

    expect(syncDayLog(dayLog, [customers[0], customers[2]], [])).toBe(dayLog);
  });
});
