import {useCallback} from 'react';
import {summarizeDayLog} from '@/entities/day-log/dayLog';
import {useServices} from '@/services/services';
import type {LocalDate} from '@/shared/lib/dates';
import {useRecords} from '@/store/storeHooks';
import {getLogRows} from './logRows';
import {useStorageRead} from './useStorageRead';

// A log in memory takes precedence: its write may be pending or have failed.

export function useLogRows() {
  const {repository} = useServices();
  const openLogs = useRecords(records => records.dayLogs);
  return useStorageRead(
    useCallback(async () => {
      const storedSummaries = await repository.loadSummaries();
      const openSummaries = Object.values(openLogs).map(summarizeDayLog);
      return getLogRows([...storedSummaries, ...openSummaries]);
    }, [openLogs, repository]),
  );
}

export function useDayLog(date: LocalDate) {
  const {repository} = useServices();
  const openLog = useRecords(records => records.dayLogs[date]);
  return useStorageRead(
    useCallback(async () => {
      const dayLog = openLog ?? (await repository.loadDayLog(date));
      if (!dayLog) {
        throw new Error(`No day log is stored for ${date}.`);
      }
      return dayLog;
    }, [date, openLog, repository]),
  );
}
