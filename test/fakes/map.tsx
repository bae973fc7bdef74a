import {act} from '@testing-library/react-native';
import {useEffect, useImperativeHandle, useState} from 'react';
import {Pressable, View} from 'react-native';
import type {MapMarkerProps, MapViewProps} from '@/services/map';
import type {Coordinate} from '@/shared/lib/geo';
import type {MapCamera} from '@/shared/lib/mapProjection';

interface MapInstance {
  props: MapViewProps;
  camera: MapCamera;
}

/** A map whose camera commands take effect at once and emit no event. */
export function createFakeMap() {
  const instances = new Map<string, MapInstance>();
  /** The label of each marker render, oldest first. */
  const markerRenders: string[] = [];

  function MapView(props: MapViewProps) {
    const {ref, label, initialCamera, showsTraffic, showsUserLocation} = props;
    const [instance] = useState(() => ({props, camera: initialCamera}));
    instance.props = props;

    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        instance.camera = camera;
      },
      panCamera(camera) {
        instance.camera = {...camera, zoom: instance.camera.zoom};
      },
    }));

    useEffect(() => {
      instances.set(label, instance);
    }, [label, instance]);

    return (
      <View aria-label={label}>
        {showsTraffic && <View aria-label="Traffic overlay" />}
        {showsUserLocation && <View aria-label="Your position" />}
        {props.children}
      </View>
    );
  }

  function MapMarker({label, onPress, children}: MapMarkerProps) {
    markerRenders.push(label);
    return (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {children}
      </Pressable>
    );
  }

  function createGestures(label: string) {
    function getInstance(): MapInstance {
      const instance = instances.get(label);
      if (!instance) {
        throw new Error(`No map with the label "${label}" has mounted.`);
      }
      return instance;
    }

    function finishGesture(changes: Partial<MapCamera>) {
      const instance = getInstance();
      instance.camera = {...instance.camera, ...changes};
      instance.props.onCameraIdle(instance.camera);
    }

    return {
      getCamera: () => getInstance().camera,
      dragTo: (center: Coordinate) =>
        act(async () => {
          getInstance().props.onDrag?.();
          finishGesture({center});
        }),
      startDrag: () => act(async () => getInstance().props.onDrag?.()),
      pinchTo: (zoom: number) => act(async () => finishGesture({zoom})),
      longPress: (coordinate: Coordinate) =>
        act(async () => getInstance().props.onLongPress?.(coordinate)),
    };
  }

  return {
    MapView,
    MapMarker,
    markerRenders,
    routeMap: createGestures('Route map'),
    pinMap: createGestures('Pin map'),
  };
}
