import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks';
import { formatDuration, formatWindowOrigin, joinText, t } from '@/i18n';
import {
  containsInstant,
  getIntervalMinutes,
  getMinutesUntil,
  type DayModel,
  type TimeSpan,
} from '@/lib/schedule';

import { SegmentMarker } from './SegmentMarker';
import { Caption, Row, Text } from './ui';

interface Props {
  day: DayModel;
  /** When `day` is today: shows the time left, dims past windows and drops past carried ones. */
  nowMs?: number;
}

export function FreeWindowList({ day, nowMs = -Infinity }: Props): ReactElement {
  const formatter = useFormatter();

  function renderWindow(span: TimeSpan, kind: 'free' | 'carriedFree'): ReactElement {
    const range = formatter.formatSpanFromDay(span, day.localDay);
    const timeLeft =
      containsInstant(span, nowMs) &&
      t('today.timeLeft', { duration: formatDuration(getMinutesUntil(span.endMs, nowMs)) });
    const isPast = span.endMs <= nowMs;
    return (
      <Row key={span.startMs} accessible spread wrap testID="free-window">
        <Row>
          <SegmentMarker kind={isPast ? 'carriedFree' : kind} />
          <Text variant={isPast ? 'body' : 'bodyStrong'} color={isPast ? 'textSecondary' : 'text'}>
            {joinText([range, kind === 'carriedFree' && formatWindowOrigin(span)], ', ')}
          </Text>
        </Row>
        <Caption>{joinText([formatDuration(getIntervalMinutes(span)), timeLeft])}</Caption>
      </Row>
    );
  }

  return (
    <>
      {day.segments
        .filter(({ kind, endMs }) => kind === 'carriedFree' && endMs > nowMs)
        .map((span) => renderWindow(span, 'carriedFree'))}
      {day.freeSpans.map((span) => renderWindow(span, 'free'))}
    </>
  );
}
