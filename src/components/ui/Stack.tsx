import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { selectStyles, space } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the remaining width of the parent row. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** Moves the first and last child to the ends. */
  spread?: boolean;
  /** Continues on a new line when large text or a narrow screen requires it. */
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactElement {
  return <View style={[fill && styles.fill, gap && { rowGap: space[gap] }, style]} {...props} />;
}

export function Row({ gap = 'x2', fill, spread, wrap, style, ...props }: RowProps): ReactElement {
  const rowStyles = selectStyles(styles, 'row', { fill, spread, wrap });
  return <View style={[rowStyles, { columnGap: space[gap] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fill: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
