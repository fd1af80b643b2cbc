import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useTransitionProgress } from '@/hooks';
import { createStylesHook, radius, selectStyles } from '@/theme';

import { ListRow, type ListRowProps } from './List';

interface Props extends Pick<ListRowProps, 'title' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_SIZE = 22;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

/** A row that is one switch, so that the label is part of the target. */
export function SwitchRow({ value, onChange, ...props }: Props): ReactElement {
  const styles = useStyles();
  const translateX = Animated.multiply(useTransitionProgress(value), THUMB_TRAVEL);
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={selectStyles(styles, 'track', { activeTrack: value })}>
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
