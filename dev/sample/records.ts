import dayjs from 'dayjs';
import type {Complaint} from '@/entities/complaint/complaint';
import {DEFAULT_SETTINGS} from '@/entities/settings/settings';
import type {RecordChanges} from '@/services/repository';
import {addDays, getWeekday, toLocalDate} from '@/shared/lib/dates';
import {createCustomers} from './customers';
import {createCurrentDay, createPastLogs} from './dayLogs';
import {lengthenComplaint, lengthenCustomer} from './longText';
import {getCyclicItem} from './random';
import type {Route} from './route';

/** `start` and `end` are in days from today. */
const VACATIONS = [
  {customerIndex: 2, start: -3, end: 8},
  {customerIndex: 21, start: -9, end: null},
  {customerIndex: 57, start: -1, end: 3},
  {customerIndex: 0, start: 12, end: 19},
  {customerIndex: 38, start: 4, end: 11},
];

const TIPS = [
  {daysAgo: 69, amountCents: 250, note: ''},
  {daysAgo: 17, amountCents: 2000, note: 'Card on the door'},
  {daysAgo: 5, amountCents: 500, note: 'Envelope in the tube'},
];

const COMPLAINTS = [
  {category: 'wet', text: 'Left on the lawn in the rain', resolved: false},
  {category: 'missed', text: 'No paper in the box', resolved: true},
  {category: 'late', text: 'Arrived after they left for work', resolved: true},
  {category: 'wrongPaper', text: 'Got the neighbour’s paper', resolved: false},
  {category: 'other', text: 'Landed in the flower bed', resolved: true},
] as const;

/** The result depends only on the arguments and the current time. */
export function createSampleRecords(
  route: Route,
  hasLongText: boolean,
): RecordChanges {
  const now = dayjs();
  const today = toLocalDate(now.toDate());
  const currentMinute = now.hour() * 60 + now.minute();
  const createdAt = now.subtract(120, 'day').format();

  const untimedCustomers = createCustomers(route, createdAt).map(customer =>
    hasLongText ? lengthenCustomer(customer) : customer,
  );
  const vacations = VACATIONS.map(({customerIndex, start, end}, index) => ({
    id: `vacation-${index}`,
    customerId: getCyclicItem(untimedCustomers, customerIndex).id,
    startDate: addDays(today, start),
    endDate: end === null ? null : addDays(today, end),
    createdAt,
  }));
  const {customers, dayLog} = createCurrentDay(
    today,
    currentMinute,
    untimedCustomers,
    vacations,
  );

  const nextId = dayLog.entries.find(
    ({status}) => status === 'pending',
  )?.customerId;

  const tips = customers
    .filter(({id}, index) => id === nextId || index % 7 === 0)
    .flatMap(({id: customerId}, customerIndex) =>
      TIPS.slice(customerIndex % TIPS.length).map(({daysAgo, ...tip}) => ({
        ...tip,
        id: `tip-${customerId}-${daysAgo}`,
        customerId,
        date: addDays(today, -daysAgo - (customerIndex % 5)),
      })),
    );

  const complaints = [
    ...customers.filter(({id}) => id === nextId),
    ...customers.filter(({id}, index) => id === nextId || index % 12 === 0),
  ].map(({id: customerId}, index): Complaint => ({
    ...getCyclicItem(COMPLAINTS, index),
    id: `complaint-${index}`,
    customerId,
    date: addDays(today, -6 - (index % 10) * 9),
  }));

  return {
    customers,
    vacations,
    tips,
    complaints: hasLongText ? complaints.map(lengthenComplaint) : complaints,
    settings: {...DEFAULT_SETTINGS, lastDayFilter: getWeekday(today)},
    dayLogs: [
      ...createPastLogs(today, currentMinute, untimedCustomers, vacations),
      dayLog,
    ],
  };
}
