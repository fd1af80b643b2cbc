import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radius, selectStyles, space } from '@/theme';

import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  children: ReactNode;
  variant?: 'raised' | 'muted' | 'shift';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ variant = 'raised', onPress, style, ...props }: Props): ReactElement {
  const cardStyles = [selectStyles(useStyles(), 'card', { [variant]: true }), style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyles} {...props} />;
  return <View style={cardStyles} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: space.x4, borderRadius: radius.card },
  raised: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
  muted: { borderWidth: 1, borderColor: colors.border },
  shift: { backgroundColor: colors.shiftTint },
}));
