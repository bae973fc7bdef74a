import {NewerFormatError, type Repository} from '@/services/repository';
import {getCurrentDate} from '@/shared/lib/dates';
import {useOptions, type Options} from '../options';
import {delay} from './delay';

const SLOW_STORAGE_DELAY_MS = 3000;

/** Rejects when the `storage` option is one of `failingModes`. */
async function simulateAccess(...failingModes: Options['storage'][]) {
  const {storage} = useOptions.getState();
  if (storage === 'slow') {
    await delay(SLOW_STORAGE_DELAY_MS);
  }
  if (failingModes.includes(storage)) {
    const ErrorType = storage === 'newerFormat' ? NewerFormatError : Error;
    throw new ErrorType(`The call failed because storage is "${storage}".`);
  }
}

export function addStorageFaults(repository: Repository): Repository {
  return {
    ...repository,
    async loadCollections() {
      await simulateAccess('failReads', 'newerFormat');
      return repository.loadCollections();
    },
    async loadDayLog(date) {
      await (date < getCurrentDate()
        ? simulateAccess('failReads', 'failLogReads')
        : simulateAccess('failReads', 'failTodayRead'));
      return repository.loadDayLog(date);
    },
    async loadSummaries() {
      await simulateAccess('failReads', 'failLogReads');
      return repository.loadSummaries();
    },
    async saveChanges(changes) {
      await simulateAccess('failWrites');
      return repository.saveChanges(changes);
    },
  };
}
