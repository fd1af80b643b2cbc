import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAppState } from '@/hooks';
import { t } from '@/i18n';
import { selectHasUnsavedHours } from '@/store';
import { createStylesHook, radius, space } from '@/theme';

const TABS = [
  { routeName: 'Today', titleKey: 'today.title', icon: Sun },
  { routeName: 'Week', titleKey: 'week.title', icon: CalendarDays },
  { routeName: 'Hours', titleKey: 'hours.title', icon: Clock },
] as const;

/** Each icon is mounted in both colours, so that a tab switch renders no SVG. */
const TAB_COLORS = ['primary', 'textSecondary'] as const;

/** React Native maps "tab" to no VoiceOver trait, so iOS would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const hasUnsavedHours = useAppState(selectHasUnsavedHours);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, titleKey, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const isUnsaved = routeName === 'Hours' && hasUnsavedHours;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={t(isUnsaved ? 'hours.unsavedTab' : titleKey)}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View>
              {TAB_COLORS.map((iconColor) => (
                <View key={iconColor} style={iconColor !== color && styles.hidden}>
                  <Icon glyph={icon} size="large" color={iconColor} />
                </View>
              ))}
              {isUnsaved && <View style={styles.unsavedMarker} />}
            </View>
            <Text variant="tab" color={color}>
              {t(titleKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.half, paddingVertical: space.x2 },
  hidden: { display: 'none' },
  unsavedMarker: {
    position: 'absolute',
    right: -space.x2,
    width: space.x2,
    height: space.x2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
