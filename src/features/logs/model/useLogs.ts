import {useCallback} from 'react';
import {summarizeDayLog} from '@/entities/day-log/dayLog';
import {useServices} from '@/services/services';
import type {LocalDate} from '@/shared/lib/dates';
import {useStores} from '@/store/storeHooks';
import {getLogRows} from './logRows';
import {useStorageRead} from './useStorageRead';

// A log in memory takes precedence: its write may be pending or have failed.

export function useLogRows() {
  const {repository} = useServices();
  const {recordsStore} = useStores();
  return useStorageRead(
    useCallback(async () => {
      const storedSummaries = await repository.loadSummaries();
      const openLogs = Object.values(recordsStore.getState().records.dayLogs);
      return getLogRows([...storedSummaries, ...openLogs.map(summarizeDayLog)]);
    }, [recordsStore, repository]),
  );
}

export function useDayLog(date: LocalDate) {
  const {repository} = useServices();
  const {recordsStore} = useStores();
  return useStorageRead(
    useCallback(async () => {
      const dayLog =
        recordsStore.getState().records.dayLogs[date] ??
        (await repository.loadDayLog(date));
      if (!dayLog) {
        throw new Error(`No day log is stored for ${date}.`);
      }
      return dayLog;
    }, [date, recordsStore, repository]),
  );
}
