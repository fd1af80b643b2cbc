import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { iconSize, useColors, type ColorName } from '@/theme';

interface Props {
  glyph: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 'medium',
  color = 'textSecondary',
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={iconSize[size]} color={useColors()[color]} />
    </View>
  );
});
