import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useMemo, type ReactElement } from 'react';

import { ReducedMotionContext, useAppState } from '@/hooks';
import { HoursScreen } from '@/modules/hours/screens/HoursScreen';
import { UnreadableDataScreen } from '@/modules/onboarding/screens/UnreadableDataScreen';
import { WelcomeScreen } from '@/modules/onboarding/screens/WelcomeScreen';
import { PlacePickerScreen } from '@/modules/places/screens/PlacePickerScreen';
import { CreditsScreen } from '@/modules/settings/screens/CreditsScreen';
import { SettingsScreen } from '@/modules/settings/screens/SettingsScreen';
import { DayDetailScreen } from '@/modules/week/screens/DayDetailScreen';
import { selectLaunchState } from '@/store';
import { darkColors, useColors, type Colors } from '@/theme';

import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function createNavigationTheme(colors: Colors): Theme {
  const { primary, background, surface, text, border, warning } = colors;
  return {
    fonts: DefaultTheme.fonts,
    dark: colors === darkColors,
    colors: { primary, background, card: surface, text, border, notification: warning },
  };
}

export function RootNavigator(): ReactElement | null {
  const launchState = useAppState(selectLaunchState);
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const animation = use(ReducedMotionContext) ? 'none' : 'default';
  if (launchState === 'loading') return null;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {launchState === 'unreadable' && (
          <Stack.Screen name="UnreadableData" component={UnreadableDataScreen} />
        )}
        {launchState === 'setup' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {launchState === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
          </>
        )}
        <Stack.Group
          navigationKey={launchState}
          screenOptions={{ presentation: 'fullScreenModal' }}
        >
          <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
          <Stack.Screen name="SetupHours" component={HoursScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
