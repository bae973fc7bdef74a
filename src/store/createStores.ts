import type {Services} from '@/services/services';
import {formatDate} from '@/shared/lib/dates';
import {createLocationStore} from './createLocationStore';
import {createRouteStore} from './createRouteStore';
import {createStopActions} from './createStopActions';
import {createViewStore} from './createViewStore';
import {createRecordActions} from './records/createRecordActions';
import {createRecordsStore} from './records/createRecordsStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores({repository, locationSource, device}: Services) {
  const viewStore = createViewStore();
  const recordsStore = createRecordsStore(repository, () =>
    viewStore.showNotice(
      'Porchlight has no room for this change. Delete customers you no longer need, then try again.',
    ),
  );
  const locationStore = createLocationStore(locationSource);
  const routeStore = createRouteStore(recordsStore, locationStore);
  const recordActions = createRecordActions(recordsStore);
  const stopActions = createStopActions(recordActions, viewStore, device);

  recordsStore.subscribe(({today}, previousState) => {
    if (previousState.loadStatus === 'ready' && today !== previousState.today) {
      viewStore.showNotice(
        `A new day has started: ${formatDate(today, 'weekdayDayMonth')}`,
      );
    }
  });

  return {
    recordsStore,
    locationStore,
    routeStore,
    viewStore,
    recordActions,
    stopActions,
  };
}
