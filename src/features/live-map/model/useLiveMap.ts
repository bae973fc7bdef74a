import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '@/services/services';
import type {Coordinate} from '@/shared/lib/geo';
import {useStores} from '@/store/storeHooks';
import type {MapLayout} from './cameraGeometry';
import {createViewportController} from './createViewportController';
import {createTapGuard} from './tapGuard';

export function useLiveMap(layout: MapLayout, focusCoordinate?: Coordinate) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {device} = useServices();
  const stores = useStores();
  const [controller] = useState(() => createViewportController(stores, layout));
  const [tapGuard] = useState(createTapGuard);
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
    if (controller.pickHouse(pin)) {
      navigation.navigate('CustomerForm', {pin});
    } else {
      stores.viewStore.showNotice('Zoomed in. Now long-press the house.');
    }
  }

  return {
    controller,
    tapGuard,
    isFocused,
    selectedCustomerId,
    selectCustomer,
    handleLongPress,
  };
}
