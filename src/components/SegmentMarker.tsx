import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SegmentKind } from '@/lib/schedule';
import { radius, useColors } from '@/theme';

import { SEGMENT_COLORS } from './DayBar';

const MARKER_SIZE = 10;

/** The colour key of a segment kind, shown before its text. */
export function SegmentMarker({ kind }: { kind: SegmentKind }): ReactElement {
  return <View style={[styles.marker, { backgroundColor: useColors()[SEGMENT_COLORS[kind]] }]} />;
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.marker },
});
