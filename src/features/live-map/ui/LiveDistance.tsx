import {StyleSheet, View} from 'react-native';
import {
  formatDistance,
  getDistanceMeters,
  type Coordinate,
} from '@/shared/lib/geo';
import {AppText} from '@/shared/ui/AppText';
import {useLocationState} from '@/store/storeHooks';
import {getStreetSide} from '../model/streetSide';

/** The only part of the card that a GPS fix renders. */
export function LiveDistance({house}: {house: Coordinate}) {
  const position = useLocationState(state => state.position);
  const heading = useLocationState(state => state.heading);
  if (!position) {
    return null;
  }
  const side = getStreetSide(position, heading, house);
  return (
    <View style={styles.column}>
      <AppText variant="headline">
        {formatDistance(getDistanceMeters(position, house))}
      </AppText>
      {side && <AppText variant="label">{`on the ${side}`}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the address from rewrapping as the side appears.
  column: {
    minWidth: 76,
    minHeight: 48,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
