import type {NetworkMonitor} from '@/services/services';
import {useOptions} from '../options';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    listener(useOptions.getState().network !== 'offline');
    return useOptions.subscribe(({network}, previous) => {
      if (network !== previous.network) {
        listener(network !== 'offline');
      }
    });
  },
};
