import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import {
  CONTROL_HEIGHT,
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  selectStyles,
  space,
  type ColorName,
} from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'error',
  chip: 'primary',
  link: 'primary',
} satisfies Record<string, ColorName>;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** Shares the width of the parent row. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  fill,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const disabled = props.disabled ?? false;
  const color = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      style={[selectStyles(styles, 'button', { [variant]: true, fill, disabled }), style]}
      {...props}
    >
      {icon && <Icon glyph={icon} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => {
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.x2,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: space.x3,
      paddingVertical: space.x2,
      borderRadius: radius.button,
    },
    primary: { backgroundColor: colors.primary },
    secondary: outlined,
    destructive: outlined,
    chip: {
      minHeight: MIN_TARGET_SIZE,
      borderRadius: MIN_TARGET_SIZE / 2,
      backgroundColor: colors.primaryTint,
    },
    link: { minHeight: MIN_TARGET_SIZE, gap: 0, paddingHorizontal: space.x2 },
    fill: { flex: 1 },
    disabled: { backgroundColor: colors.sleepFill },
    label: { textAlign: 'center' },
  };
});
