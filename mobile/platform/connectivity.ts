import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../src/device';

// The default reachability check requests a Google URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // isConnected is null while the state is unknown, which counts as online.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
