import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useServices} from '@/services/services';
import {useBackButton} from '@/shared/lib/useBackButton';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ZoomButtons} from '@/shared/ui/MapControls';
import {Screen} from '@/shared/ui/Screen';
import {ScreenFooter} from '@/shared/ui/ScreenFooter';
import {ScreenHeader} from '@/shared/ui/ScreenHeader';
import type {CustomerFormControl} from '../model/customerSchema';
import type {CustomerPin} from '../model/useCustomerPin';
import {usePinPlacement} from '../model/usePinPlacement';
import {CenterPin} from './CenterPin';

interface PinPlacementProps {
  control: CustomerFormControl;
  customerPin: CustomerPin;
}

/** The full-screen form of the mini-map. */
export function PinPlacement({control, customerPin}: PinPlacementProps) {
  const {MapView} = useServices();
  const {pin, searchStatus, movePin, closePlacement} = customerPin;
  const {
    mapRef,
    camera,
    isMoving,
    handleDrag,
    handleCameraIdle,
    zoomBy,
    isCloseEnough,
  } = usePinPlacement(pin);
  const address = useWatch({control, name: 'address'});

  useBackButton(closePlacement);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Screen>
      <ScreenHeader
        title={pin ? 'Adjust pin' : 'Place pin'}
        subtitle={address.trim()}
        onBack={closePlacement}
      />
      <View style={styles.map}>
        <MapView
          ref={mapRef}
          label="Pin map"
          initialCamera={camera}
          isFocused
          onCameraIdle={handleCameraIdle}
          onDrag={handleDrag}
        />
        <CenterPin control={control} />
        {searchStatus === 'notFound' && (
          <View style={styles.banner}>
            <Banner
              icon={SearchX}
              tone="warning"
              message="Couldn’t look up that address. Place the pin on the house."
            />
          </View>
        )}
        <View style={styles.zoomButtons}>
          <ZoomButtons onZoom={zoomBy} />
        </View>
      </View>
      <ScreenFooter>
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {isCloseEnough
            ? 'Drag the map until the pin is on the house.'
            : 'Zoom in until you can see the house.'}
        </AppText>
        <Button
          label="Use this spot"
          isDisabled={isMoving || !isCloseEnough}
          onPress={() => {
            movePin(camera.center);
            closePlacement();
          }}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  banner: {position: 'absolute', top: 12, left: 12, right: 12},
  zoomButtons: {position: 'absolute', right: 12, bottom: 28},
  hint: {textAlign: 'center'},
});
