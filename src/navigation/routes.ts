import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlaceSlot } from '@/lib/schedule';
import type { EpochDay } from '@/lib/timezone';

export type TabRoutes = {
  Today: undefined;
  Week: undefined;
  Hours: undefined;
};

export type RootRoutes = {
  UnreadableData: undefined;
  Welcome: undefined;
  SetupHours: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  DayDetail: { localDay: EpochDay; origin: 'today' | 'week' };
  Settings: undefined;
  Credits: undefined;
  PlacePicker: { slot: PlaceSlot };
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
