import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, TextInput } from 'react-native';

import { Icon, IconButton, Row } from '@/components/ui';
import { t } from '@/i18n';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  selectStyles,
  space,
  typography,
  useColors,
} from '@/theme';

import type { SearchStatus } from '../hooks/usePlaceSearch';

const MAX_QUERY_LENGTH = 100;

interface Props {
  text: string;
  status: SearchStatus;
  onChangeText: (text: string) => void;
  inputRef: Ref<TextInput>;
}

export function SearchField({ text, status, onChangeText, inputRef }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const disabled = status === 'offline';

  return (
    <Row style={selectStyles(styles, 'field', { focused: isFocused, disabled })}>
      <Icon glyph={Search} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('picker.searchLabel')}
        aria-disabled={disabled}
        readOnly={disabled}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={typography.heading.maxScale}
        placeholder={t('picker.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('picker.searching')} color={colors.primary} />
      )}
      {text !== '' && (
        <IconButton
          icon={X}
          size="medium"
          color="textSecondary"
          label={t('picker.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    paddingLeft: space.x3,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontSize: typography.heading.fontSize,
    color: colors.text,
    // The border of the field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
