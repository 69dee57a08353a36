import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export const connectivity: Connectivity = {
  subscribe(listener) {
    // The reachability check would poll a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
