import NetInfo from '@react-native-community/netinfo';

// The reachability probe would call a Google address; our own requests reveal an outage.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener(isOnline)` with the current state and on each change. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
