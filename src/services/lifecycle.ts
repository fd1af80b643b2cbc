import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from './types';

/** iOS reports `inactive` under a system prompt or Control Center, with the app still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

/** Keeps the splash screen visible from this call until `hideSplashScreen`. */
export function createLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    isForeground: () => isForegroundStatus(AppState.currentState),
    subscribe(listener) {
      let wasForeground = isForegroundStatus(AppState.currentState);
      const subscription = AppState.addEventListener('change', (status) => {
        const isForeground = isForegroundStatus(status);
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
    setRootBackground: (color) => void SystemUI.setBackgroundColorAsync(color),
  };
}
