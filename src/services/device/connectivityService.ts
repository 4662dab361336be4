import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { ConnectivityService } from '../types';

export const connectivityService: ConnectivityService = {
  watchConnectivity(onChange) {
    // Android reports a Wi-Fi network without internet as connected.
    const reportState = ({ isConnected, isInternetReachable }: NetworkState): void =>
      onChange(isConnected !== false && isInternetReachable !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
