import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, TONES, useColors, type Tone } from '@/theme';

import { Text } from './Text';

/** A status or date badge. Renders nothing for a null `label`. */
export function Pill({ label, tone }: { label: string | null; tone: Tone }): ReactElement | null {
  const colors = useColors();
  if (label === null) return null;
  return (
    <View style={[styles.pill, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="label" color={TONES[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.x2,
    paddingVertical: space.half + 1,
    borderRadius: radius.card,
  },
});
