import {useEffect, useRef, type PointerEvent} from 'react';
import type {Point} from '@/shared/lib/mapProjection';

const LONG_PRESS_DELAY_MS = 500;
export const MAX_MOVEMENT_PIXELS = 6;

/**
 * Detects a long-press by mouse or touch. Movement, release and a second
 * pointer cancel it. A press on a marker is ignored.
 */
export function useLongPress() {
  const pressRef = useRef<{origin: Point; timerId: number} | null>(null);

  function cancelPress() {
    clearTimeout(pressRef.current?.timerId);
    pressRef.current = null;
  }

  function startPress(event: PointerEvent, onLongPress: () => void) {
    cancelPress();
    const isOnCanvas = event.target instanceof HTMLCanvasElement;
    if (isOnCanvas && event.isPrimary && event.button === 0) {
      pressRef.current = {
        origin: {x: event.clientX, y: event.clientY},
        timerId: window.setTimeout(onLongPress, LONG_PRESS_DELAY_MS),
      };
    }
  }

  function trackMovement({clientX, clientY}: PointerEvent) {
    const origin = pressRef.current?.origin;
    if (
      origin &&
      Math.hypot(clientX - origin.x, clientY - origin.y) > MAX_MOVEMENT_PIXELS
    ) {
      cancelPress();
    }
  }

  useEffect(() => cancelPress, []);

  return {startPress, trackMovement, cancelPress};
}
