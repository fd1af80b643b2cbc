import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Text } from './Text';

interface Props {
  children: string | null | undefined | false;
  color?: ColorName;
  isCentered?: boolean;
}

/** A line of secondary text. Renders nothing when `children` is empty. */
export function Caption({
  children,
  color = 'textSecondary',
  isCentered,
}: Props): ReactElement | null {
  if (!children) return null;
  return (
    <Text variant="caption" color={color} style={isCentered && styles.centered}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
