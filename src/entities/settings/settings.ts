import {
  createEnumGuard,
  createObjectGuard,
  isBoolean,
  isInteger,
} from '@/shared/lib/guards';

const NEXT_STOP_MODES = ['routeOrder', 'nearest'] as const;

export type NextStopMode = (typeof NEXT_STOP_MODES)[number];

export interface Settings {
  trafficOn: boolean;
  followOn: boolean;
  headingUpOn: boolean;
  /** The selected weekday; 0 is Sunday. */
  lastDayFilter: number;
  nextStopMode: NextStopMode;
}

export const DEFAULT_SETTINGS: Settings = {
  trafficOn: false,
  followOn: true,
  headingUpOn: false,
  lastDayFilter: 0,
  nextStopMode: 'routeOrder',
};

export const isSettings = createObjectGuard<Settings>({
  trafficOn: isBoolean,
  followOn: isBoolean,
  headingUpOn: isBoolean,
  lastDayFilter: isInteger,
  nextStopMode: createEnumGuard(NEXT_STOP_MODES),
});
