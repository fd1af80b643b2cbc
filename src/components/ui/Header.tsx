import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { createStylesHook, MIN_TARGET_SIZE, space } from '@/theme';

import { Button } from './Button';
import { Caption } from './Caption';
import { Row } from './Stack';
import { Text } from './Text';

function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top + space.x2 }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface TitleProps {
  title: string;
  subtitle?: string | null;
}

interface HeaderProps extends TitleProps {
  /** A modal has a smaller title than a tab. */
  isModal?: boolean;
  /** Shown at the trailing end. */
  children?: ReactNode;
}

export function Header({ title, subtitle, isModal, children }: HeaderProps): ReactElement {
  return (
    <HeaderBar>
      <Row fill wrap style={useStyles().leadingTitle}>
        <Text role="heading" variant={isModal ? 'heading' : 'title'}>
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </Row>
      {children}
    </HeaderBar>
  );
}

interface BackHeaderProps extends TitleProps {
  backTitle: string;
  onBack: () => void;
}

/** The header of a pushed screen. */
export function BackHeader({ title, subtitle, backTitle, onBack }: BackHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <HeaderBar>
      <View style={styles.backArea}>
        <Button
          variant="link"
          icon={ChevronLeft}
          label={backTitle}
          aria-label={t('app.backTo', { screen: backTitle })}
          onPress={onBack}
          style={styles.backButton}
        />
      </View>
      <View style={styles.centeredTitle}>
        <Text role="heading" variant="heading" style={styles.centeredText}>
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </View>
      <View style={styles.spacer} />
    </HeaderBar>
  );
}

const SIDE_WIDTH = 88;

const useStyles = createStylesHook((colors) => ({
  bar: {
    padding: space.x2,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE },
  leadingTitle: { alignItems: 'baseline', paddingLeft: space.x3 },
  // The two sides grow equally, which centres the title. Only the spacer yields to a long one.
  backArea: { flexGrow: 1, minWidth: SIDE_WIDTH, alignItems: 'flex-start' },
  spacer: { flexGrow: 1, flexShrink: 1, flexBasis: SIDE_WIDTH - space.x4 },
  backButton: { paddingLeft: space.x1 },
  centeredTitle: { maxWidth: '58%', alignItems: 'center' },
  centeredText: { textAlign: 'center' },
}));
