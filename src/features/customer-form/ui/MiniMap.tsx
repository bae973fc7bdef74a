import {useIsFocused} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Move from 'lucide-react-native/icons/move';
import {useCallback, useEffect, useRef} from 'react';
import {View} from 'react-native';
import type {MapViewHandle} from '@/services/map';
import {useServices} from '@/services/services';
import {getDistanceMeters, type Coordinate} from '@/shared/lib/geo';
import type {MapCamera} from '@/shared/lib/mapProjection';
import {HOUSE_ZOOM} from '@/shared/lib/mapZoom';
import {useIsKeyboardVisible} from '@/shared/lib/useIsKeyboardVisible';
import {createThemedStyles} from '@/shared/theme/theme';
import {AppText} from '@/shared/ui/AppText';
import {Chip} from '@/shared/ui/Chip';
import {TextButton} from '@/shared/ui/TextButton';
import type {CustomerFormControl} from '../model/customerSchema';
import {PIN_TOLERANCE_METERS, type CustomerPin} from '../model/useCustomerPin';
import {CenterPin} from './CenterPin';

interface MiniMapProps {
  control: CustomerFormControl;
  customerPin: CustomerPin;
}

export function MiniMap({control, customerPin}: MiniMapProps) {
  const styles = useStyles();
  const {pin, movePin, openPlacement} = customerPin;

  if (useIsKeyboardVisible()) {
    return null;
  }
  if (!pin) {
    return (
      <View style={styles.noPin}>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.noPinText}>
          Type the address, or place the pin yourself.
        </AppText>
        <TextButton label="Place pin" icon={MapPin} onPress={openPlacement} />
      </View>
    );
  }
  return (
    <View style={styles.map}>
      <PinnedMap pin={pin} onMove={movePin} />
      <CenterPin control={control} />
      <View style={styles.expandButton}>
        <Chip label="Adjust pin" icon={Move} isRaised onPress={openPlacement} />
      </View>
    </View>
  );
}

interface PinnedMapProps {
  pin: Coordinate;
  onMove: (pin: Coordinate) => void;
}

/** Only a drag moves the pin; after any other camera change it is recentered. */
function PinnedMap({pin, onMove}: PinnedMapProps) {
  const {MapView} = useServices();
  const isFocused = useIsFocused();
  const mapRef = useRef<MapViewHandle>(null);
  const hasDraggedRef = useRef(false);
  const initialCamera = {center: pin, zoom: HOUSE_ZOOM, heading: 0};
  const cameraRef = useRef<MapCamera>(initialCamera);

  const centerOnPin = useCallback(() => {
    if (
      getDistanceMeters(cameraRef.current.center, pin) > PIN_TOLERANCE_METERS
    ) {
      cameraRef.current = {...cameraRef.current, center: pin};
      mapRef.current?.moveCamera(cameraRef.current, 0);
    }
  }, [pin]);

  useEffect(centerOnPin, [centerOnPin]);

  function handleCameraIdle(camera: MapCamera) {
    cameraRef.current = camera;
    if (hasDraggedRef.current) {
      hasDraggedRef.current = false;
      onMove(camera.center);
    } else {
      centerOnPin();
    }
  }

  return (
    <MapView
      ref={mapRef}
      label="Pin map"
      initialCamera={initialCamera}
      isFocused={isFocused}
      onCameraIdle={handleCameraIdle}
      onDrag={() => {
        hasDraggedRef.current = true;
      }}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    height: '17%',
    minHeight: 104,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  expandButton: {position: 'absolute', right: 12, bottom: 4},
  noPin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: colors.inset,
  },
  noPinText: {flex: 1},
}));
