import {View} from 'react-native';
import type {Coordinate} from '@/shared/lib/geo';
import {createThemedStyles, getFloatingShadow} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {MIN_TOUCH_SIZE, Touchable} from '@/shared/ui/Touchable';
import {useRouteState, useViewState} from '@/store/storeHooks';
import {getEdgeIndicator, type MapLayout} from '../model/cameraGeometry';

const RADIUS = MIN_TOUCH_SIZE / 2;
/** The snackbar above the card, with its margin. */
const NOTICE_HEIGHT = 56;

interface EdgeIndicatorProps {
  layout: MapLayout;
  onPress: (coordinate: Coordinate) => void;
}

/** Points to the next stop while it is off screen. */
export function EdgeIndicator({layout, onPress}: EdgeIndicatorProps) {
  const styles = useStyles();
  const camera = useViewState(state => state.camera);
  const stop = useRouteState(state => state.nextStop);
  const hasNotice = useViewState(state => state.notice !== null);
  const bottomInset = layout.bottomInset + (hasNotice ? NOTICE_HEIGHT : 0);
  const indicator =
    camera &&
    stop &&
    getEdgeIndicator(camera, {...layout, bottomInset}, stop.customer);
  if (!indicator) {
    return null;
  }
  return (
    <Touchable
      aria-label={`Show next stop, ${stop.number}`}
      onPress={() => onPress(stop.customer)}
      style={[
        styles.indicator,
        {left: indicator.x - RADIUS, top: indicator.y - RADIUS},
      ]}>
      <View
        style={[
          styles.arrowFrame,
          {transform: [{rotate: `${indicator.angleDegrees}deg`}]},
        ]}>
        <View style={styles.arrow} />
      </View>
      <AppText variant="labelStrong" color="onAccent" allowFontScaling={false}>
        {stop.number}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  indicator: {
    ...getFloatingShadow(colors),
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    backgroundColor: colors.accent,
  },
  arrowFrame: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE + 22,
    height: MIN_TOUCH_SIZE + 22,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  arrow: {
    borderColor: 'transparent',
    borderLeftWidth: 8,
    borderRightWidth: 8,
    borderBottomWidth: 10,
    borderBottomColor: colors.textPrimary,
  },
}));
