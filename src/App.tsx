import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppContext, createTicker, ReducedMotionContext, useSystemReducedMotion } from '@/hooks';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store';
import { ColorsContext, useSystemColors } from '@/theme';

export function App({ services }: { services: Services }): ReactElement {
  const colors = useSystemColors();
  const isMotionReduced = useSystemReducedMotion();
  const context = useMemo(
    () => ({ services, store: createAppStore(services), ticker: createTicker(services) }),
    [services],
  );
  const { actions } = context.store;
  const { lifecycle } = services;

  useEffect(() => {
    void actions.loadStoredData().then(lifecycle.hideSplashScreen);
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) actions.refreshDeviceSettings();
    });
  }, [actions, lifecycle]);

  useEffect(() => lifecycle.setRootBackground(colors.background), [colors, lifecycle]);

  return (
    <AppContext value={context}>
      <ColorsContext value={colors}>
        <ReducedMotionContext value={isMotionReduced}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </SafeAreaProvider>
        </ReducedMotionContext>
      </ColorsContext>
    </AppContext>
  );
}
