import {memo} from 'react';
import {View} from 'react-native';
import {useServices} from '@/services/services';
import type {Coordinate} from '@/shared/lib/geo';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import type {Cluster} from '../model/createMarkerIndex';

const SIZE = 46;

interface ClusterMarkerProps extends Cluster {
  onPress: (clusterId: number, coordinate: Coordinate) => void;
}

/** A rounded square, so that its count is not mistaken for a stop number. */
export const ClusterMarker = memo(function ClusterMarker({
  id,
  stopCount,
  lat,
  lng,
  onPress,
}: ClusterMarkerProps) {
  const {MapMarker} = useServices();
  const styles = useStyles();
  return (
    <MapMarker
      coordinate={{lat, lng}}
      label={`${stopCount} stops`}
      size={SIZE}
      zIndex={0}
      onPress={() => onPress(id, {lat, lng})}>
      <View style={styles.cluster}>
        <AppText
          variant="labelStrong"
          color="onSelected"
          allowFontScaling={false}
          style={styles.count}>
          {stopCount}
        </AppText>
        <AppText
          color="onSelected"
          allowFontScaling={false}
          style={styles.unit}>
          stops
        </AppText>
      </View>
    </MapMarker>
  );
});

const useStyles = createThemedStyles(colors => ({
  cluster: {
    width: SIZE,
    height: SIZE - 6,
    marginVertical: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.selected,
  },
  count: {lineHeight: 16},
  unit: {fontSize: 10, lineHeight: 11},
}));
