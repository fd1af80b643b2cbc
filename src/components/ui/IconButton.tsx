import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, selectStyles, type ColorName, type iconSize } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: keyof typeof iconSize;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  size = 'large',
  ...props
}: Props): ReactElement {
  const buttonStyles = selectStyles(styles, 'button', { disabled: props.disabled });
  return (
    <Touchable aria-label={label} style={buttonStyles} {...props}>
      <Icon glyph={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, alignItems: 'center' },
  disabled: { opacity: 0.3 },
});
