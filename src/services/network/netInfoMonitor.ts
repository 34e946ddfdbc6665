import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './NetworkMonitor';

// The default reachability check polls a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoMonitor: NetworkMonitor = {
  watchConnection(listener) {
    let previousKey = '';
    // NetInfo also reports signal strength, and a sync for each report would bypass the backoff.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable, type }) => {
      const key = [isConnected, Boolean(isInternetReachable), type].join();
      if (key === previousKey) return;
      previousKey = key;
      listener(isConnected !== false);
    });
  },
};
