import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { createStylesHook, typography, type ColorName, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...props}
    />
  );
}

function mapTokens<Name extends string, Token>(
  tokens: Record<Name, Token>,
  buildStyle: (token: Token) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, buildStyle(token)]);
  return Object.fromEntries(entries);
}

const variantStyles = StyleSheet.create(
  mapTokens(typography, ({ fontSize, lineHeight, fontWeight }) => ({
    fontSize,
    lineHeight,
    fontWeight,
    fontVariant: ['tabular-nums'],
    flexShrink: 1,
  })),
);

const useColorStyles = createStylesHook((colors) => mapTokens(colors, (color) => ({ color })));
