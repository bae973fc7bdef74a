import {useCallback, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** The list mounts the rows of this many viewports. */
const BASE_WINDOW_SIZE = 5;
const MIN_VIEWPORT_HEIGHT = 400;

/**
 * A drag starts on the JS thread and ends on the UI thread. One that started
 * after its touch had ended would stay active and disable scrolling.
 */
export function useTouchTracking() {
  const isTouchReleased = useSharedValue(false);
  return useMemo(() => {
    const markPressed = () => {
      'worklet';
      isTouchReleased.set(false);
    };
    const markReleased = () => {
      'worklet';
      isTouchReleased.set(true);
    };
    return {
      panGesture: Gesture.Pan()
        .onTouchesDown(markPressed)
        .onTouchesUp(markReleased)
        .onTouchesCancelled(markReleased),
      canStartDrag: () => !isTouchReleased.get(),
    };
  }, [isTouchReleased]);
}

/**
 * The list unmounts a dragged row once its original position is outside the
 * render window, so the window grows with the distance dragged.
 */
export function useDragWindowSize(rowHeight: number) {
  const [windowSize, setWindowSize] = useState(BASE_WINDOW_SIZE);
  const startIndex = useSharedValue(0);

  const onDragStart = useCallback(
    ({index}: {index: number}) => {
      'worklet';
      startIndex.set(index);
    },
    [startIndex],
  );

  const onIndexChange = useCallback(
    ({index}: {index: number}) => {
      'worklet';
      const distance = Math.abs(index - startIndex.get()) * rowHeight;
      const viewportCount = Math.floor(distance / MIN_VIEWPORT_HEIGHT);
      scheduleOnRN(setWindowSize, BASE_WINDOW_SIZE + 2 * viewportCount);
    },
    [rowHeight, startIndex],
  );

  return {
    dragWindowProps: {windowSize, onDragStart, onIndexChange},
    resetWindowSize: () => setWindowSize(BASE_WINDOW_SIZE),
  };
}
