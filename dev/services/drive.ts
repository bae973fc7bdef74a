import {create} from 'zustand';
import type {LocationFix} from '@/services/locationSource';
import {useOptions} from '../options';
import {getCyclicItem} from '../sample/random';

export type TrackPoint = Omit<LocationFix, 'accuracyMeters' | 'timestamp'>;

export const FIX_INTERVAL_MS = 1000;

/** The vehicle's position, which `startDrive` sets before the app renders. */
export const useDrive = create<{fix: TrackPoint}>(() => ({
  fix: {lat: 0, lng: 0, speedMetersPerSecond: 0, headingDegrees: null},
}));

/** Replays `track` in a loop, one point per `FIX_INTERVAL_MS`. */
export function startDrive(track: TrackPoint[], startIndex: number) {
  let index = startIndex;

  function publishFix(isMoving: boolean) {
    const point = getCyclicItem(track, index);
    const speedMetersPerSecond = isMoving ? point.speedMetersPerSecond : 0;
    useDrive.setState({fix: {...point, speedMetersPerSecond}});
  }

  publishFix(false);
  setInterval(() => {
    const isPlaying = useOptions.getState().drive === 'playing';
    index += Number(isPlaying);
    publishFix(isPlaying);
  }, FIX_INTERVAL_MS);
}
