import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './types';

export function createConnectivity(): Connectivity {
  // By default, the first subscription makes NetInfo poll a Google server on iOS.
  // `configure` drops existing subscriptions, so it runs once, before any of them.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      // NetInfo delivers the initial state even to a handler that was removed in the meantime.
      let isSubscribed = true;
      const removeHandler = NetInfo.addEventListener(({ isConnected }) => {
        if (!isSubscribed || isConnected === null || isConnected === wasOnline) return;
        wasOnline = isConnected;
        listener(isConnected);
      });
      return () => {
        isSubscribed = false;
        removeHandler();
      };
    },
  };
}
