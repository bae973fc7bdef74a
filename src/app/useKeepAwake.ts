import {useEffect} from 'react';
import {useServices} from '@/services/services';
import {selectTodayLog} from '@/store/records/createRecordsStore';
import {useRecordsState} from '@/store/storeHooks';

/** Keeps the screen on while `isDrivingScreen` and today has pending stops. */
export function useKeepAwake(isDrivingScreen: boolean) {
  const {device} = useServices();
  const hasPendingStops = useRecordsState(state =>
    selectTodayLog(state)?.entries.some(({status}) => status === 'pending'),
  );

  useEffect(() => {
    if (isDrivingScreen && hasPendingStops) {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }
  }, [device, isDrivingScreen, hasPendingStops]);
}
