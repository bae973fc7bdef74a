import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '@/services/services';
import type {Coordinate} from '@/shared/lib/geo';
import {useStores} from '@/store/storeHooks';
import type {MapLayout} from './cameraGeometry';
import {createCameraController} from './createCameraController';

export function useLiveMap(layout: MapLayout, focusCoordinate?: Coordinate) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {device} = useServices();
  const stores = useStores();
  const [controller] = useState(() => createCameraController(stores, layout));
  const [selectedCustomerId, selectCustomer] = useState<string | null>(null);

  useEffect(() => controller.setLayout(layout), [controller, layout]);

  useEffect(() => {
    if (focusCoordinate) {
      controller.showCoordinate(focusCoordinate);
    }
  }, [controller, focusCoordinate]);

  useEffect(
    () => (isFocused ? controller.subscribeToFixes() : undefined),
    [controller, isFocused],
  );

  function handleLongPress(pin: Coordinate) {
    device.triggerHaptic();
    if (controller.zoomInIfTooWide(pin)) {
      stores.viewStore.showNotice('Zoomed in. Now long-press the house.');
    } else {
      navigation.navigate('CustomerForm', {pin});
    }
  }

  return {
    controller,
    isFocused,
    selectedCustomerId,
    selectCustomer,
    handleLongPress,
  };
}
