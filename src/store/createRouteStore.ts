import {createStore} from 'zustand';
import type {Customer} from '@/entities/customer/customer';
import {sortByRouteOrder} from '@/entities/customer/routeOrder';
import {countEntries, type EntryCounts} from '@/entities/day-log/dayLog';
import {
  getNextStop,
  isPendingStop,
  type PendingStop,
} from '@/entities/day-log/nextStop';
import {createSchedulePredicate} from '@/entities/day-log/schedule';
import {
  getLogStops,
  getScheduleStops,
  type Stop,
} from '@/entities/day-log/stop';
import {getUpcomingDate, type LocalDate} from '@/shared/lib/dates';
import type {LocationStore} from './createLocationStore';
import {
  selectTodayLog,
  type RecordsState,
  type RecordsStore,
} from './records/createRecordsStore';

export interface RouteState {
  /** The next date that falls on the selected weekday. */
  date: LocalDate;
  isToday: boolean;
  /** The customers that are due on `date`; a tick leaves this array unchanged. */
  scheduledCustomers: Customer[];
  stops: Stop[];
  /** Null on another day, and when today's log is unreadable. */
  counts: EntryCounts | null;
  nextStop: PendingStop | null;
}

function getSelectedDate({today, records}: RecordsState): LocalDate {
  return getUpcomingDate(today, records.settings.lastDayFilter);
}

/**
 * Returns the previous next stop as it appears in `stops`. Returns null when a
 * stop has become pending, so that an undone stop can be next again.
 */
function findRetainedStop(
  previousRoute: RouteState,
  stops: Stop[],
): PendingStop | null {
  const pendingStops = stops.filter(isPendingStop);
  if (pendingStops.length > (previousRoute.counts?.pending ?? 0)) {
    return null;
  }
  const customerId = previousRoute.nextStop?.customerId;
  return pendingStops.find(stop => stop.customerId === customerId) ?? null;
}

/** Derives the selected day's route from the records and the location. */
export function createRouteStore(
  recordsStore: RecordsStore,
  locationStore: LocationStore,
) {
  const store = createStore<RouteState>(() => ({
    date: recordsStore.getState().today,
    isToday: true,
    scheduledCustomers: [],
    stops: [],
    counts: null,
    nextStop: null,
  }));

  function selectNextStop(stops: Stop[], currentStop: PendingStop | null) {
    const {nextStopMode} = recordsStore.getState().records.settings;
    const {stablePosition} = locationStore.getState();
    return getNextStop(stops, nextStopMode, stablePosition, currentStop);
  }

  recordsStore.subscribe((state, previousState) => {
    const route = store.getState();
    const date = getSelectedDate(state);
    const {customers, vacations, settings} = state.records;
    const hasScheduleChanged =
      date !== route.date ||
      state.today !== previousState.today ||
      customers !== previousState.records.customers ||
      vacations !== previousState.records.vacations;
    const hasModeChanged =
      settings.nextStopMode !== previousState.records.settings.nextStopMode;
    const hasRouteChanged =
      hasScheduleChanged ||
      selectTodayLog(state) !== selectTodayLog(previousState) ||
      hasModeChanged;
    if (!hasRouteChanged) {
      return;
    }

    const scheduledCustomers = hasScheduleChanged
      ? sortByRouteOrder(
          customers.filter(createSchedulePredicate(vacations, date)),
        )
      : route.scheduledCustomers;
    const isToday = date === state.today;
    const dayLog = isToday ? selectTodayLog(state) : undefined;
    const stops = dayLog
      ? getLogStops(dayLog.entries, customers, route.stops)
      : getScheduleStops(scheduledCustomers);
    store.setState({
      date,
      isToday,
      scheduledCustomers,
      stops,
      counts: dayLog ? countEntries(dayLog.entries) : null,
      nextStop: selectNextStop(
        stops,
        hasModeChanged ? null : findRetainedStop(route, stops),
      ),
    });
  });

  locationStore.subscribe((state, previousState) => {
    if (state.stablePosition !== previousState.stablePosition) {
      const {stops, nextStop} = store.getState();
      const currentStop = previousState.stablePosition ? nextStop : null;
      const selectedStop = selectNextStop(stops, currentStop);
      if (selectedStop !== nextStop) {
        store.setState({nextStop: selectedStop});
      }
    }
  });

  return store;
}
