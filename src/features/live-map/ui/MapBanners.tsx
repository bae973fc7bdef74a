import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import {useServices} from '@/services/services';
import {createThemedStyles, getFloatingShadow} from '@/shared/theme/theme';
import {Banner} from '@/shared/ui/Banner';
import {useLocationState, useViewState} from '@/store/storeHooks';

const LOCATION_FAILURE_MESSAGES = {
  denied: 'Allow location to see where you are.',
  unavailable: 'No GPS position. Is location on?',
};

export function MapBanners() {
  const styles = useStyles();
  const {device} = useServices();
  const status = useLocationState(state => state.status);
  const isOnline = useViewState(state => state.isOnline);

  if (status === 'tracking' && isOnline) {
    return null;
  }
  return (
    <View style={styles.banners}>
      {(status === 'denied' || status === 'unavailable') && (
        <View style={[styles.surface, styles.fullWidth]}>
          <Banner
            icon={LocateOff}
            tone="warning"
            message={LOCATION_FAILURE_MESSAGES[status]}
            action={{label: 'Settings', onPress: device.openSettings}}
          />
        </View>
      )}
      {status === 'searching' && (
        <View style={styles.surface}>
          <Banner
            icon={Locate}
            tone="neutral"
            message="Finding your location…"
          />
        </View>
      )}
      {!isOnline && (
        <View style={styles.surface}>
          <Banner icon={WifiOff} tone="neutral" message="Map offline" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banners: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    pointerEvents: 'box-none',
  },
  surface: {...getFloatingShadow(colors), borderRadius: 16},
  fullWidth: {width: '100%'},
}));
