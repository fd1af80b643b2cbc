import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks';
import { radius, selectStyles, space, TONES, useColors } from '@/theme';

import { Icon, Text } from './ui';

interface Props {
  icon: LucideIcon;
  title?: string;
  detail: string;
  /** A failure that fills the whole screen. */
  isFailure?: boolean;
}

export function EmptyState({ icon, title, detail, isFailure }: Props): ReactElement {
  const { background, foreground } = TONES[isFailure ? 'warning' : 'primary'];
  const backgroundColor = useColors()[background];
  useAnnouncement(title ?? null);

  return (
    <View style={selectStyles(styles, 'container', { fullScreen: isFailure })}>
      <View style={[styles.icon, { backgroundColor }]}>
        <Icon glyph={icon} size="large" color={foreground} />
      </View>
      {title !== undefined && (
        <Text role="heading" variant={isFailure ? 'title' : 'heading'} style={styles.text}>
          {title}
        </Text>
      )}
      <Text color="textSecondary" style={styles.text}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: space.x2, padding: space.x6 },
  fullScreen: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.x2 },
  icon: { marginBottom: space.x1, padding: space.x4, borderRadius: radius.pill },
  text: { textAlign: 'center' },
});
