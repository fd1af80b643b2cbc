import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTransitionProgress } from '@/hooks';
import { t } from '@/i18n';
import { createStylesHook, MIN_TARGET_SIZE, radius, space } from '@/theme';

interface Props {
  isOpen: boolean;
  label: string;
  /** Called for the backdrop, the hardware back button and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
  /** Stays visible while `children` scroll. */
  footer: ReactNode;
}

const SLIDE_DISTANCE = 96;
const MAX_WIDTH = 440;

export function Sheet({ isOpen, label, onClose, children, footer }: Props): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Stays true until the closing transition has ended.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  const progress = useTransitionProgress(isOpen, setIsMounted);
  if (!isMounted) return null;

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, { opacity: progress }]} />
      <Pressable
        role="button"
        aria-label={t('app.close')}
        onPress={onClose}
        style={[styles.backdrop, { minHeight: insets.top + MIN_TARGET_SIZE }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom, opacity: progress, transform: [{ translateY }] },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.x3, paddingHorizontal: space.x4, paddingTop: space.x5 },
  footer: { gap: space.x2, padding: space.x4 },
}));
