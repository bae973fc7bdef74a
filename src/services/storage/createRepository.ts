import {
  isDaySummary,
  summarizeDayLog,
  type DayLog,
  type DaySummary,
} from '@/entities/day-log/dayLog';
import {DEFAULT_SETTINGS} from '@/entities/settings/settings';
import type {LocalDate} from '@/shared/lib/dates';
import {createArrayGuard, isInteger} from '@/shared/lib/guards';
import {
  NewerFormatError,
  UnreadableValueError,
  type Collections,
  type RecordChanges,
  type Repository,
} from '../repository';
import {decodeDayLog, encodeDayLog, isStoredDayLog} from './dayLogFormat';
import {
  COLLECTION_GUARDS,
  DAY_LOG_KEY_PREFIX,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  getDayLogKey,
  getSummaryIndexKey,
  parseValue,
  serializeValue,
  type KeyValueStorage,
} from './storageFormat';

const isSummaryIndex = createArrayGuard(isDaySummary);

export function createRepository(storage: KeyValueStorage): Repository {
  /** The indexes that `saveChanges` has written, so a tick reads nothing. */
  const writtenIndexes = new Map<string, DaySummary[]>();

  async function loadCollections(): Promise<Collections> {
    const guards = COLLECTION_GUARDS;
    const values = await storage.getMany([
      FORMAT_VERSION_KEY,
      ...Object.keys(guards),
    ]);
    const version = parseValue(values, FORMAT_VERSION_KEY, isInteger);
    if (version !== null && version > FORMAT_VERSION) {
      throw new NewerFormatError(
        `Stored format ${version} is newer than format ${FORMAT_VERSION}.`,
      );
    }
    return {
      customers: parseValue(values, 'customers', guards.customers) ?? [],
      vacations: parseValue(values, 'vacations', guards.vacations) ?? [],
      tips: parseValue(values, 'tips', guards.tips) ?? [],
      complaints: parseValue(values, 'complaints', guards.complaints) ?? [],
      settings:
        parseValue(values, 'settings', guards.settings) ?? DEFAULT_SETTINGS,
    };
  }

  async function loadDayLog(date: LocalDate): Promise<DayLog | null> {
    const key = getDayLogKey(date);
    const values = await storage.getMany([key]);
    const storedLog = parseValue(values, key, isStoredDayLog);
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

  /** Replaces a malformed index for one read. Omits unreadable day logs. */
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

  async function loadSummaries(): Promise<DaySummary[]> {
    const dates = (await storage.getAllKeys())
      .filter(key => key.startsWith(DAY_LOG_KEY_PREFIX))
      .map(key => key.slice(DAY_LOG_KEY_PREFIX.length));
    const indexes = await Promise.all(
      [...new Set(dates.map(getSummaryIndexKey))].map(
        async key =>
          (await loadSummaryIndex(key)) ??
          computeSummaries(
            dates.filter(date => getSummaryIndexKey(date) === key),
          ),
      ),
    );
    return indexes.flat();
  }

  /** Returns the indexes that `dayLogs` change, except malformed ones. */
  async function buildSummaryIndexes(dayLogs: DayLog[]) {
    const indexes = new Map<string, DaySummary[]>();
    for (const dayLog of dayLogs) {
      const key = getSummaryIndexKey(dayLog.date);
      const index =
        indexes.get(key) ??
        writtenIndexes.get(key) ??
        (await loadSummaryIndex(key));
      if (index) {
        const otherSummaries = index.filter(({date}) => date !== dayLog.date);
        indexes.set(key, [...otherSummaries, summarizeDayLog(dayLog)]);
      }
    }
    return indexes;
  }

  async function saveChanges({dayLogs = [], ...collections}: RecordChanges) {
    const indexes = await buildSummaryIndexes(dayLogs);
    const values: (readonly [string, unknown])[] = [
      [FORMAT_VERSION_KEY, FORMAT_VERSION],
      ...Object.entries(collections),
      ...dayLogs.map(
        dayLog => [getDayLogKey(dayLog.date), encodeDayLog(dayLog)] as const,
      ),
      ...indexes,
    ];
    await storage.setMany(
      Object.fromEntries(
        values.map(([key, value]) => [key, serializeValue(key, value)]),
      ),
    );
    indexes.forEach((index, key) => writtenIndexes.set(key, index));
  }

  return {loadCollections, loadDayLog, loadSummaries, saveChanges};
}
