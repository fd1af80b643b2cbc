import type { ReactElement } from 'react';

import { createStylesHook, radius, selectStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  'aria-label'?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of a row of equally wide choices. */
export function ChoiceCell({ label, isSelected, ...props }: Props): ReactElement {
  const cellStyles = selectStyles(useStyles(), 'cell', { selected: isSelected });
  return (
    <Touchable aria-checked={isSelected} style={cellStyles} {...props}>
      <Text
        variant={props.role === 'radio' ? 'heading' : 'cell'}
        color={isSelected ? 'onPrimary' : 'text'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary },
}));
