import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useThemeColors} from '@/shared/theme/theme';
import type {CustomerFormControl} from '../model/customerSchema';

const WIDTH = 32;
const HEIGHT = 42;

/** A pin in the selected marker color whose tip is at the parent's center. */
export function CenterPin({control}: {control: CustomerFormControl}) {
  const {markerOutline} = useThemeColors();
  const color = useWatch({control, name: 'color'});
  return (
    <View aria-hidden style={styles.pin}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M16 40.5C7 30 2 23.5 2 16a14 14 0 0 1 28 0c0 7.5-5 14-14 24.5z"
          fill={color}
          stroke={markerOutline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={16} cy={16} r={5} fill={markerOutline} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -WIDTH / 2,
    pointerEvents: 'none',
  },
});
