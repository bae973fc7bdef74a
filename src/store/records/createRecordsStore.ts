import pLimit from 'p-limit';
import {createStore} from 'zustand';
import {createDayLog, type DayLog} from '@/entities/day-log/dayLog';
import {NewerFormatError, type Repository} from '@/services/repository';
import {
  getCurrentDate,
  getCurrentTimestamp,
  getWeekday,
  type LocalDate,
} from '@/shared/lib/dates';
import {
  EMPTY_RECORDS,
  getRecordChanges,
  setDayLog,
  syncTodayLog,
  type Records,
  type RecordsReducer,
} from './records';

export interface RecordsState {
  loadStatus: 'loading' | 'ready' | 'unreadable' | 'newerFormat';
  today: LocalDate;
  records: Records;
  /** True while `records` holds a change whose write has failed. */
  hasWriteFailed: boolean;
}

export type RecordsStore = ReturnType<typeof createRecordsStore>;

/** Once the store is ready, returns undefined only for an unreadable log. */
export function selectTodayLog(state: RecordsState): DayLog | undefined {
  return state.records.dayLogs[state.today];
}

function resetDailySettings(records: Records, today: LocalDate): Records {
  const lastDayFilter = getWeekday(today);
  return {
    ...records,
    settings: {...records.settings, lastDayFilter, followOn: true},
    lastOpenedDate: today,
  };
}

/** `onSizeLimitExceeded` is called when `applyChange` refuses a change as too large. */
export function createRecordsStore(
  repository: Repository,
  onSizeLimitExceeded?: () => void,
) {
  const store = createStore<RecordsState>(() => ({
    loadStatus: 'loading',
    today: getCurrentDate(),
    records: EMPTY_RECORDS,
    hasWriteFailed: false,
  }));
  const {getState, setState} = store;

  /** Serializes every read and write, and every change of `today`. */
  const enqueue = pLimit(1);
  let storedRecords = EMPTY_RECORDS;

  /** Until it is true, `records` is a placeholder that must never be written. */
  const isReady = () => getState().loadStatus === 'ready';

  async function writeRecords(records: Records) {
    const changes = getRecordChanges(storedRecords, records);
    if (changes) {
      await repository.saveChanges(changes);
    }
    storedRecords = records;
    setState({hasWriteFailed: false});
  }

  async function writeCurrentRecords() {
    try {
      await writeRecords(getState().records);
    } catch {
      setState({hasWriteFailed: true});
    }
  }

  /** Resolves to null for a date without a log; undefined if it is unreadable. */
  async function readDayLog(date: LocalDate) {
    const dayLog = await repository.loadDayLog(date).catch(() => undefined);
    if (dayLog) {
      storedRecords = setDayLog(storedRecords, dayLog);
    }
    return dayLog;
  }

  async function openDate(date: LocalDate) {
    const dayLog = getState().records.dayLogs[date] ?? (await readDayLog(date));
    let {records} = getState();
    if (dayLog !== undefined) {
      records = setDayLog(
        records,
        dayLog ?? createDayLog(date, getCurrentTimestamp()),
      );
    }
    if (date !== records.lastOpenedDate) {
      records = resetDailySettings(records, date);
    }
    setState({
      loadStatus: 'ready',
      today: date,
      records: syncTodayLog(records, date),
    });
    await writeCurrentRecords();
  }

  async function openDateIfChanged() {
    const date = getCurrentDate();
    if (isReady() && date !== getState().today) {
      await openDate(date);
    }
  }

  async function reopenDate() {
    if (isReady()) {
      await openDate(getCurrentDate());
    }
  }

  function loadRecords(): Promise<void> {
    return enqueue(async () => {
      if (isReady()) {
        return;
      }
      setState({loadStatus: 'loading'});
      try {
        storedRecords = {...(await repository.loadCollections()), dayLogs: {}};
      } catch (error) {
        const isNewer = error instanceof NewerFormatError;
        setState({loadStatus: isNewer ? 'newerFormat' : 'unreadable'});
        return;
      }
      setState({records: storedRecords});
      await openDate(getCurrentDate());
    });
  }

  function reduceRecords(records: Records, reducer: RecordsReducer): Records {
    const {today} = getState();
    return syncTodayLog(reducer(records, today), today);
  }

  /**
   * Applies `reducer` at once and writes in the background. Returns false when
   * nothing was applied: `reducer` had no effect, its result is too large to
   * store, or the date has changed since the screen was rendered.
   */
  function applyChange(reducer: RecordsReducer): boolean {
    if (!isReady() || getCurrentDate() !== getState().today) {
      void enqueue(openDateIfChanged);
      return false;
    }
    const records = reduceRecords(getState().records, reducer);
    const changes = getRecordChanges(getState().records, records);
    if (!changes) {
      return false;
    }
    // Once applied, an oversized value would make every later write fail. Logs
    // need no check: an entry is always smaller than its customer's record.
    if (repository.exceedsSizeLimit({...changes, dayLogs: []})) {
      onSizeLimitExceeded?.();
      return false;
    }
    setState({records});
    void enqueue(writeCurrentRecords);
    return true;
  }

  /** Applies `reducer` only after its result is written; otherwise rejects. */
  function saveChange(reducer: RecordsReducer): Promise<void> {
    return enqueue(async () => {
      if (!isReady()) {
        throw new Error('saveChange requires loadStatus "ready".');
      }
      await openDateIfChanged();
      const baseRecords = getState().records;
      const savedRecords = reduceRecords(baseRecords, reducer);
      await writeRecords(savedRecords);
      // `applyChange` may have run during the write; its own write is queued.
      setState(({records}) => ({
        records:
          records === baseRecords
            ? savedRecords
            : reduceRecords(records, reducer),
      }));
    });
  }

  return {
    ...store,
    loadRecords,
    applyChange,
    saveChange,
    refreshDate: () => enqueue(openDateIfChanged),
    reloadTodayLog: () => enqueue(reopenDate),
    retryWrite: () => enqueue(writeCurrentRecords),
  };
}
