import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '@/services/services';
import type {TabParamList} from '@/shared/navigation';
import {MAP_CONTROL_SIZE} from '@/shared/ui/MapControls';
import {useCustomer, useLocationState, useSetting} from '@/store/storeHooks';
import {NoticeSnackbar} from '@/store/ui/NoticeSnackbar';
import {TapGuardContext} from '../model/tapGuard';
import {useLiveMap} from '../model/useLiveMap';
import {useMapLayout} from '../model/useMapLayout';
import {DaySelector} from './DaySelector';
import {EdgeIndicator} from './EdgeIndicator';
import {MapBanners} from './MapBanners';
import {MapButtons} from './MapButtons';
import {MarkerLayer} from './MarkerLayer';
import {MarkerSheet} from './MarkerSheet';
import {RouteCard} from './RouteCard';

const MIN_REGULAR_CARD_MAP_HEIGHT = 600;

export function MapScreen({route}: BottomTabScreenProps<TabParamList, 'Map'>) {
  const {MapView} = useServices();
  const insets = useSafeAreaInsets();
  const {
    layout,
    attributionInset,
    onMapLayout,
    onTopOverlayLayout,
    onCardLayout,
  } = useMapLayout();
  const {
    controller,
    tapGuard,
    isFocused,
    selectedCustomerId,
    selectCustomer,
    handleLongPress,
  } = useLiveMap(layout, route.params?.focusCoordinate);
  const {
    attachMap,
    initialCamera,
    handleCameraIdle,
    stopFollowing,
    showCoordinate,
  } = controller;
  const selectedCustomer = useCustomer(selectedCustomerId ?? undefined);
  const isTrafficOn = useSetting('trafficOn');
  const hasFix = useLocationState(state => state.lastFix !== null);

  return (
    <View style={styles.screen} onLayout={onMapLayout}>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={attachMap}
          label="Route map"
          initialCamera={initialCamera}
          isFocused={isFocused}
          attributionInset={attributionInset}
          showsTraffic={isTrafficOn}
          showsUserLocation={hasFix}
          onCameraIdle={handleCameraIdle}
          onDrag={stopFollowing}
          onLongPress={handleLongPress}>
          <MarkerLayer
            controller={controller}
            size={layout}
            onSelectCustomer={selectCustomer}
          />
        </MapView>
      </View>
      <EdgeIndicator layout={layout} onPress={showCoordinate} />
      <View
        onLayout={onTopOverlayLayout}
        style={[styles.topOverlay, {paddingTop: insets.top + 8}]}>
        <DaySelector />
        <MapBanners />
      </View>
      <View style={styles.visibleArea}>
        <MapButtons controller={controller} layout={layout} />
        <NoticeSnackbar style={styles.snackbar} />
      </View>
      <TapGuardContext value={tapGuard}>
        <View onLayout={onCardLayout} style={styles.cardArea}>
          <RouteCard
            isCompact={layout.height < MIN_REGULAR_CARD_MAP_HEIGHT}
            onShowCustomer={showCoordinate}
            onSelectCustomer={selectCustomer}
          />
        </View>
        {selectedCustomer && isFocused && (
          <MarkerSheet customer={selectedCustomer} onSelect={selectCustomer} />
        )}
      </TapGuardContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  topOverlay: {gap: 6, paddingHorizontal: 12, pointerEvents: 'box-none'},
  visibleArea: {
    flex: 1,
    minHeight: MAP_CONTROL_SIZE + 16,
    pointerEvents: 'box-none',
  },
  snackbar: {right: MAP_CONTROL_SIZE + 20, bottom: 8},
  cardArea: {
    flexShrink: 1,
    maxHeight: '60%',
    paddingHorizontal: 12,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
});
