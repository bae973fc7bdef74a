import {StyleSheet, View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {MapMarkerProps} from '../../map';
import {toLatLng} from './cameraAdapter';

/** For Android; iOS centers a marker by default. */
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

export function MapMarker({
  coordinate,
  label,
  size,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      onPress={() => onPress()}>
      {/* Both providers take the marker's bounds from its first native child. */}
      <View
        collapsable={false}
        accessible
        role="button"
        aria-label={label}
        style={[styles.box, {width: size, height: size}]}>
        {children}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
