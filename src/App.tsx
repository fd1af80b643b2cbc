import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import {
  AppContext,
  createTicker,
  ReducedMotionContext,
  ScheduleContext,
  useAppState,
  useSystemReducedMotion,
} from '@/hooks';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { createAppStore } from '@/store';
import { ColorsContext, useSystemColors } from '@/theme';

function ScheduleProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScheduleContext value={useAppState((state) => state.schedule)}>{children}</ScheduleContext>
  );
}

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
              <ScheduleProvider>
                <RootNavigator />
              </ScheduleProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </ReducedMotionContext>
      </ColorsContext>
    </AppContext>
  );
}
