import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './NetworkMonitor';

// The default reachability check polls a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const netInfoMonitor: NetworkMonitor = {
  watchConnection: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
