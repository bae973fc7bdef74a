import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import {StyleSheet, View} from 'react-native';
import {
  MAP_CONTROL_SIZE,
  MapButton,
  ZoomButtons,
} from '@/shared/ui/MapControls';
import {useSetting, useStores} from '@/store/storeHooks';
import {getVisibleHeight, type MapLayout} from '../model/cameraGeometry';
import type {ViewportController} from '../model/createViewportController';

const GAP = 8;

function getColumnHeight(buttonCount: number): number {
  return buttonCount * (MAP_CONTROL_SIZE + GAP) + GAP;
}

interface MapButtonsProps {
  controller: ViewportController;
  layout: MapLayout;
}

/** A column on the right; where that does not fit, a row above the card with a gap for the driver. */
export function MapButtons({controller, layout}: MapButtonsProps) {
  const {recordActions} = useStores();
  const isTrafficOn = useSetting('trafficOn');
  const isHeadingUpOn = useSetting('headingUpOn');
  const isFollowOn = useSetting('followOn');
  const visibleHeight = getVisibleHeight(layout);
  const isRow = visibleHeight < getColumnHeight(3);

  return (
    <View style={[styles.column, isRow && styles.row]}>
      <MapButton
        label="Traffic"
        icon={TrafficCone}
        role="switch"
        isOn={isTrafficOn}
        onPress={() => recordActions.updateSettings({trafficOn: !isTrafficOn})}
      />
      <MapButton
        label="Heading up"
        icon={Compass}
        role="switch"
        isOn={isHeadingUpOn}
        onPress={controller.toggleHeadingUp}
      />
      <View style={styles.lowerGroup}>
        {visibleHeight >= getColumnHeight(5) && (
          <ZoomButtons onZoom={controller.zoomBy} />
        )}
        <MapButton
          label="Recentre"
          icon={LocateFixed}
          role="button"
          isOn={isFollowOn}
          onPress={controller.recenter}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: GAP,
    right: 12,
    bottom: GAP,
    gap: GAP,
    pointerEvents: 'box-none',
  },
  row: {left: 12, flexDirection: 'row', alignItems: 'flex-end'},
  lowerGroup: {
    marginTop: 'auto',
    marginLeft: 'auto',
    gap: GAP,
    pointerEvents: 'box-none',
  },
});
