import {create} from 'zustand';

/** The values of each URL parameter. The first is the default. */
export const OPTION_VALUES = {
  scenario: ['sample', 'empty', 'large', 'longText'],
  location: ['granted', 'denied', 'unavailable', 'searching'],
  network: ['online', 'offline', 'slow'],
  drive: ['playing', 'paused'],
  storage: [
    'ok',
    'slow',
    'failWrites',
    'failReads',
    'failLogReads',
    'failTodayRead',
    'newerFormat',
  ],
  fontScale: ['1', '1.6'],
} as const;

export type OptionName = keyof typeof OPTION_VALUES;
export type Options = {
  [Name in OptionName]: (typeof OPTION_VALUES)[Name][number];
};

function readOption<Name extends OptionName>(name: Name): Options[Name] {
  const values = OPTION_VALUES[name];
  const parameter = new URLSearchParams(location.search).get(name);
  const value = values.find(candidate => candidate === parameter) ?? values[0];
  return value as Options[Name];
}

function readOptions(): Options {
  return {
    scenario: readOption('scenario'),
    location: readOption('location'),
    network: readOption('network'),
    drive: readOption('drive'),
    storage: readOption('storage'),
    fontScale: readOption('fontScale'),
  };
}

function setUrlParameter(name: string, value: string | null) {
  const url = new URL(location.href);
  if (value === null) {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  history.replaceState(null, '', url);
}

export const useOptions = create(readOptions);

addEventListener('popstate', () => useOptions.setState(readOptions()));

export function setOption(name: OptionName, value: string) {
  setUrlParameter(name, value);
  if (name === 'scenario' || name === 'fontScale') {
    location.reload();
  } else {
    useOptions.setState(readOptions());
  }
}

/** Storage is cleared after the reload, when the app cannot be writing. */
export function requestReset() {
  setUrlParameter('reset', '1');
  location.reload();
}

export function consumeResetRequest(): boolean {
  const isRequested = new URLSearchParams(location.search).has('reset');
  setUrlParameter('reset', null);
  return isRequested;
}
