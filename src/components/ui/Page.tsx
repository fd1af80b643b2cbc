import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, space } from '@/theme';

export interface PageProps {
  header?: ReactNode;
  /** Stays between the header and the scrolling content. */
  pinned?: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** Draws the footer as a bar, like the header. */
  hasFooterBar?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Scrolling content between a fixed header and footer, clear of the system bars. */
export function Page({
  header,
  pinned,
  children,
  footer,
  hasFooterBar,
  scrollRef,
}: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = { paddingBottom: space.x3 + (hasTabBar ? 0 : insets.bottom) };

  return (
    <View style={[styles.page, !header && { paddingTop: insets.top }]}>
      {header}
      {Boolean(pinned) && <View style={styles.pinned}>{pinned}</View>}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && (
        <View style={[styles.footer, bottomPadding, hasFooterBar && styles.footerBar]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  pinned: { gap: space.x2, paddingHorizontal: space.x4, paddingTop: space.x3 },
  content: { flexGrow: 1, gap: space.x3, paddingHorizontal: space.x4, paddingVertical: space.x3 },
  footer: { gap: space.x2, paddingHorizontal: space.x4, paddingTop: space.x2 },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
