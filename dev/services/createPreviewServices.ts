import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {sortByRouteOrder} from '@/entities/customer/routeOrder';
import type {Repository} from '@/services/repository';
import type {Services} from '@/services/services';
import {createRepository} from '@/services/storage/createRepository';
import {getCurrentDate} from '@/shared/lib/dates';
import {MapMarker} from '../map/MapMarker';
import {MapView} from '../map/MapView';
import {consumeResetRequest, useOptions} from '../options';
import {createSampleRecords} from '../sample/records';
import {LARGE_ROUTE, SAMPLE_ROUTE} from '../sample/route';
import {createTrack, findApproachIndex} from '../sample/track';
import {DateTimePicker} from './DateTimePicker';
import {startDrive} from './drive';
import {geocoder} from './geocoder';
import {locationSource} from './locationSource';
import {networkMonitor} from './networkMonitor';
import {addStorageFaults} from './storageFaults';

/** Falls back to the route's first customer when today has no pending stop. */
async function loadFirstPendingCustomer(repository: Repository) {
  const {customers} = await repository.loadCollections();
  const dayLog = await repository.loadDayLog(getCurrentDate());
  const entry = dayLog?.entries.find(({status}) => status === 'pending');
  return (
    customers.find(({id}) => id === entry?.customerId) ??
    sortByRouteOrder(customers)[0]
  );
}

/** Seeds the scenario's storage if it is empty, and starts the drive. */
export async function createPreviewServices(): Promise<Services> {
  const {scenario} = useOptions.getState();
  const route = scenario === 'large' ? LARGE_ROUTE : SAMPLE_ROUTE;
  const storage = createAsyncStorage(`porchlight-${scenario}`);
  const repository = createRepository(storage);

  if (consumeResetRequest()) {
    await storage.clear();
  }
  if (scenario !== 'empty' && (await storage.getAllKeys()).length === 0) {
    await repository.saveChanges(
      createSampleRecords(route, scenario === 'longText'),
    );
  }

  // The app reports unreadable storage itself, so it must still render.
  const customer = await loadFirstPendingCustomer(repository).catch(() => null);
  const track = createTrack(route);
  startDrive(track, customer ? findApproachIndex(track, customer) : 0);

  return {
    MapView,
    MapMarker,
    DateTimePicker,
    locationSource,
    geocoder,
    networkMonitor,
    device: {setKeepAwake() {}, triggerHaptic() {}, openSettings() {}},
    repository: addStorageFaults(repository),
  };
}
