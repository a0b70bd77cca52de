import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/shared/ports';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address to compute `isInternetReachable`, which is unused.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown; treating that as online lets requests be attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
