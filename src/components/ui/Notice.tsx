import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks';
import { joinText, t } from '@/i18n';
import { radius, space, TONES, useColors, type Tone } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** A full sentence runs into `detail`. A heading, with no full stop, has its own line. */
  title: string;
  detail?: string;
  tone?: Tone;
  /** The screen reader speaks the notice when it appears. */
  isAlert?: boolean;
  onPress?: () => void;
  onDismiss?: () => void;
  /** Actions, shown below the text. Not for a notice with `onPress`. */
  children?: ReactNode;
}

export function Notice(props: Props): ReactElement {
  const { icon, title, detail, tone = 'warning', isAlert, onPress, onDismiss, children } = props;
  const { background, foreground } = TONES[tone];
  const backgroundColor = useColors()[background];
  const Container = onPress ? Touchable : View;
  const detailSeparator = title.endsWith('.') ? ' ' : '\n';
  useAnnouncement(isAlert ? joinText([title, detail], ' ') : null);

  return (
    <Container onPress={onPress} style={[styles.notice, { backgroundColor }]}>
      <Row gap="x3">
        <Icon glyph={icon} color={foreground} />
        <Column fill accessible={!onPress} role={isAlert ? 'alert' : undefined}>
          <Text variant="caption" color={foreground}>
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
            {detail ? detailSeparator + detail : null}
          </Text>
        </Column>
        {onPress && <Icon glyph={ChevronRight} color={foreground} />}
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon={X}
              label={t('app.dismiss')}
              color={foreground}
              size="medium"
              onPress={onDismiss}
            />
          </View>
        )}
      </Row>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.x2, padding: space.x3, borderRadius: radius.card },
  dismiss: { margin: -space.x2 },
});
