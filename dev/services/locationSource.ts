import type {LocationSource} from '@/services/locationSource';
import {useOptions} from '../options';
import {useDrive} from './drive';

const ACCURACY_METERS = 5;

export const locationSource: LocationSource = {
  watchPosition({onFix, onFailure}) {
    function reportFix() {
      if (useOptions.getState().location === 'granted') {
        const {fix} = useDrive.getState();
        onFix({...fix, accuracyMeters: ACCURACY_METERS, timestamp: Date.now()});
      }
    }

    function reportState() {
      const {location} = useOptions.getState();
      if (location === 'denied' || location === 'unavailable') {
        onFailure(location);
      } else {
        reportFix();
      }
    }

    const firstReportId = setTimeout(reportState);
    const unsubscribeFromDrive = useDrive.subscribe(reportFix);
    const unsubscribeFromOptions = useOptions.subscribe((options, previous) => {
      if (options.location !== previous.location) {
        reportState();
      }
    });
    return () => {
      clearTimeout(firstReportId);
      unsubscribeFromDrive();
      unsubscribeFromOptions();
    };
  },
};
