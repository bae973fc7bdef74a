import {act, render, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {App} from '@/app/App';
import type {RecordChanges} from '@/services/repository';
import {createRepository} from '@/services/storage/createRepository';
import {TODAY} from './builders';
import {FakeDateTimePicker} from './fakes/DateTimePicker';
import {createFakeGeocoder, type GeocoderBehavior} from './fakes/geocoder';
import {createFakeLocationSource} from './fakes/locationSource';
import {createFakeMap} from './fakes/map';
import {createMemoryStorage, type MemoryStorage} from './fakes/memoryStorage';
import {createFakeNetworkMonitor} from './fakes/networkMonitor';

interface RenderOptions extends RecordChanges {
  /** Local date and time at launch. */
  now?: string;
  storage?: MemoryStorage;
  geocoderBehavior?: GeocoderBehavior;
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  return act(async () =>
    appStateListeners.forEach(listener => listener(state)),
  );
}

/** Stores `records`, then launches the real App with fakes and fake timers. */
export async function renderApp({
  now = `${TODAY}T05:12:00`,
  storage = createMemoryStorage(),
  geocoderBehavior,
  ...records
}: RenderOptions = {}) {
  jest.useFakeTimers({now: new Date(now)});
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
  if (Object.keys(records).length > 0) {
    await createRepository(storage).saveChanges(records);
  }

  const {MapView, MapMarker, ...maps} = createFakeMap();
  const fakes = {
    locationSource: createFakeLocationSource(),
    geocoder: createFakeGeocoder(geocoderBehavior),
    networkMonitor: createFakeNetworkMonitor(),
    device: {
      setKeepAwake: jest.fn(),
      triggerHaptic: jest.fn(),
      openSettings: jest.fn(),
    },
  };

  async function launchApp() {
    AppState.currentState = 'active';
    const services = {
      ...fakes,
      MapView,
      MapMarker,
      DateTimePicker: FakeDateTimePicker,
      repository: createRepository(storage),
    };
    render(<App services={services} />);
    await act(async () => {});
  }

  await launchApp();

  return {
    ...fakes,
    ...maps,
    storage,
    /** Reads what the app has stored. */
    repository: createRepository(storage),
    async restart() {
      screen.unmount();
      await launchApp();
    },
  };
}
