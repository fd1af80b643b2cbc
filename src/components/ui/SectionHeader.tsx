import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { space } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

export function Overline({ style, ...props }: TextProps): ReactElement {
  return <Text variant="label" color="textSecondary" style={[styles.overline, style]} {...props} />;
}

interface Props {
  title: string;
  /** Shown at the trailing end. */
  children?: ReactNode;
  /** For a header that stands above a card instead of inside it. */
  isOutsideCard?: boolean;
}

export function SectionHeader({ title, children, isOutsideCard }: Props): ReactElement {
  return (
    <Row spread wrap style={[styles.header, isOutsideCard && styles.outsideCard]}>
      <Overline role="heading" style={styles.title}>
        {title}
      </Overline>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  overline: { textTransform: 'uppercase', letterSpacing: 0.4 },
  header: { rowGap: space.x1 },
  title: { flexGrow: 1, flexBasis: '35%' },
  outsideCard: { marginTop: space.x1, marginBottom: -space.x1, paddingHorizontal: space.x1 },
});
