import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createStylesHook, radius, space } from '@/theme';

import { Caption } from './Caption';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with a divider between each pair. */
export function List({ children, testID }: { children: ReactNode; testID?: string }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list} testID={testID}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

export interface ListRowProps extends AccessibilityProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** Defaults to a chevron when the row has `onPress`. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, icon, accessory, ...props }: ListRowProps): ReactElement {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container accessible style={styles.row} {...props}>
      {icon && <IconTile icon={icon} />}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Caption>{detail}</Caption>
      </Column>
      {accessory === undefined && props.onPress ? <Icon glyph={ChevronRight} /> : accessory}
    </Container>
  );
}

function IconTile({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Icon glyph={icon} color="primary" />
    </View>
  );
}

const TILE_SIZE = 40;

const useStyles = createStylesHook((colors) => ({
  list: { paddingVertical: space.half },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.x3, paddingVertical: space.x3 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
}));
