import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {RecordsStore} from '@/store/records/createRecordsStore';

/** Retries a failed write before the system can end the background process. */
export function useBackgroundWriteRetry(recordsStore: RecordsStore) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        void recordsStore.retryWrite();
      }
    });
    return () => subscription.remove();
  }, [recordsStore]);
}
