import {shallow} from 'zustand/shallow';
import {
  isDaySummary,
  summarizeDayLog,
  type DayLog,
  type DaySummary,
} from '@/entities/day-log/dayLog';
import type {LocalDate} from '@/shared/lib/dates';
import {createArrayGuard} from '@/shared/lib/guards';
import {
  EMPTY_COLLECTIONS,
  UnreadableValueError,
  type Collections,
  type RecordChanges,
  type Repository,
} from '../repository';
import {decodeDayLog, isStoredDayLog} from './dayLogFormat';
import {
  DAY_LOG_KEY_PREFIX,
  exceedsSizeLimit,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getDayLogKey,
  getSummaryIndexKey,
  isStorageEmpty,
  parseCollections,
  parseValue,
  REQUIRED_KEYS,
  serializeChanges,
  type KeyValueStorage,
} from './storageFormat';

const isSummaryIndex = createArrayGuard(isDaySummary);

export function createRepository(storage: KeyValueStorage): Repository {
  /** Whether storage holds `REQUIRED_KEYS`; undefined until they are read. */
  let isInitialized: boolean | undefined;
  /** The stored indexes that `saveChanges` has seen, so a tick reads nothing. */
  const cachedIndexes = new Map<string, DaySummary[] | null>();

  async function loadCollections(): Promise<Collections> {
    const values = await storage.getMany(REQUIRED_KEYS);
    const isEmpty = isStorageEmpty(values);
    const collections = isEmpty ? EMPTY_COLLECTIONS : parseCollections(values);
    isInitialized = !isEmpty;
    return collections;
  }

  async function loadDayLog(date: LocalDate): Promise<DayLog | null> {
    const key = getDayLogKey(date);
    const values = await storage.getMany([key]);
    const storedLog = parseValue(values, key, isStoredDayLog);
    if (storedLog && storedLog.date !== date) {
      throw new UnreadableValueError(
        `Key "${key}" holds the log of ${storedLog.date}.`,
      );
    }
    return storedLog && decodeDayLog(storedLog);
  }

  /** Resolves to null when the index is malformed. */
  async function loadSummaryIndex(key: string): Promise<DaySummary[] | null> {
    try {
      const values = await storage.getMany([key]);
      return parseValue(values, key, isSummaryIndex) ?? [];
    } catch (error) {
      if (error instanceof UnreadableValueError) {
        return null;
      }
      throw error;
    }
  }

  /** Omits unreadable day logs. */
  async function computeSummaries(dates: LocalDate[]): Promise<DaySummary[]> {
    const summaries: DaySummary[] = [];
    for (const date of dates) {
      const dayLog = await loadDayLog(date).catch(() => null);
      if (dayLog) {
        summaries.push(summarizeDayLog(dayLog));
      }
    }
    return summaries;
  }

  /** The logs are the source of truth: one that no index lists is read itself. */
  async function loadSummaries(): Promise<DaySummary[]> {
    const dates = (await storage.getAllKeys())
      .filter(key => key.startsWith(DAY_LOG_KEY_PREFIX))
      .map(key => key.slice(DAY_LOG_KEY_PREFIX.length));
    const indexKeys = [...new Set(dates.map(getSummaryIndexKey))];
    const indexes = await Promise.all(indexKeys.map(loadSummaryIndex));
    const summaries = indexes.flatMap(index => index ?? []);
    const indexedDates = new Set(summaries.map(({date}) => date));
    const unindexedDates = dates.filter(date => !indexedDates.has(date));
    return [...summaries, ...(await computeSummaries(unindexedDates))];
  }

  /** Returns the indexes that `dayLogs` change, except malformed ones. */
  async function buildSummaryIndexes(dayLogs: DayLog[]) {
    const indexes = new Map<string, DaySummary[]>();
    for (const dayLog of dayLogs) {
      const key = getSummaryIndexKey(dayLog.date);
      if (!cachedIndexes.has(key)) {
        cachedIndexes.set(key, await loadSummaryIndex(key));
      }
      const index = indexes.get(key) ?? cachedIndexes.get(key);
      const summary = summarizeDayLog(dayLog);
      const storedSummary = index?.find(({date}) => date === dayLog.date);
      if (index && !shallow(storedSummary, summary)) {
        const otherSummaries = index.filter(({date}) => date !== dayLog.date);
        indexes.set(key, [...otherSummaries, summary]);
      }
    }
    return indexes;
  }

  async function saveChanges(changes: RecordChanges) {
    if (isInitialized === undefined) {
      // Rejects for unreadable or newer data, which must not be overwritten.
      await loadCollections();
    }
    const entries: Record<string, string> = isInitialized
      ? serializeChanges(changes)
      : {
          [FORMAT_VERSION_KEY]: JSON.stringify(FORMAT_VERSION),
          ...serializeChanges({...EMPTY_COLLECTIONS, ...changes}),
        };
    const indexes = await buildSummaryIndexes(changes.dayLogs ?? []);
    indexes.forEach((index, key) => {
      entries[key] = JSON.stringify(index);
    });
    await storage.setMany(entries);
    isInitialized = true;
    indexes.forEach((index, key) => cachedIndexes.set(key, index));
  }

  return {
    loadCollections,
    loadDayLog,
    loadSummaries,
    saveChanges,
    exceedsSizeLimit,
  };
}
