import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { ConnectivityService } from '../types';

export const connectivityService: ConnectivityService = {
  watchConnectivity(onChange) {
    const reportState = ({ isConnected }: NetworkState): void => onChange(isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    return () => subscription.remove();
  },
};
