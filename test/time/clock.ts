import {screen} from '@testing-library/react-native';

/** Requires the docblock `@jest-environment ./test/time/timeZoneEnvironment.js`. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
}

/** Changes the system clock without running any timer. */
export function setClock(dateTime: string) {
  jest.setSystemTime(new Date(dateTime));
}

export function queryNewDayNotice() {
  return screen.queryByRole('alert', {name: /^A new day has started/});
}

export async function loadLogDates(repository) {
  const summaries = await repository.loadSummaries();
  return summaries.map(summary => summary.date).sort();
}
