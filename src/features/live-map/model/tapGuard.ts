import {createContext, use} from 'react';

const REPEAT_TAP_INTERVAL_MS = 500;

/** Runs `action` unless another guarded action ran within the last 500 ms. */
type TapGuard = (action: () => void) => void;

/**
 * The cards and the marker sheet share one guard: a tap replaces its own button,
 * so the second half of a double tap would act on another stop.
 */
export const TapGuardContext = createContext<TapGuard>(action => action());

export function createTapGuard(): TapGuard {
  let lastTapTime = -Infinity;
  return function runUnlessRepeated(action) {
    const now = Date.now();
    // The absolute value tolerates a system clock that has been set back.
    if (Math.abs(now - lastTapTime) >= REPEAT_TAP_INTERVAL_MS) {
      lastTapTime = now;
      action();
    }
  };
}

export function useTapGuard(): TapGuard {
  return use(TapGuardContext);
}
