import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DateBadge } from '@/components/DateBadge';
import { DayBar } from '@/components/DayBar';
import { Caption, Card, Row, Text } from '@/components/ui';
import { usePlaces } from '@/hooks';
import { describeSegments, formatNightNotes, formatWeekday, joinText, t } from '@/i18n';
import { buildDayModel } from '@/lib/schedule';
import { space } from '@/theme';

import type { HoursPreview } from '../hooks/useHoursPreview';

const BAR_HEIGHT = 12;
/** The height with a preview, so that the fields below do not move when it appears. */
const MIN_HEIGHT = 70;

function ShiftPreview({ shift, context }: HoursPreview): ReactElement {
  const { schedule, formatter, zoneRules } = context;
  const day = buildDayModel(schedule, shift.start.epochDay, zoneRules);
  return (
    <>
      <Row spread wrap>
        <Text color="shiftFill">{t('hours.preview', { place: schedule.currentPlace.name })}</Text>
        <Row wrap>
          <DateBadge shift={shift} context={context} />
          <Text variant="value" color="shiftFill">
            {joinText([formatWeekday(day.localDay), formatter.formatSpan(shift)], ' ')}
          </Text>
        </Row>
      </Row>
      <DayBar
        day={day}
        height={BAR_HEIGHT}
        background="shiftTint"
        label={describeSegments(day, formatter)}
      />
      <Caption color="shiftFill">{formatNightNotes(shift, context)}</Caption>
    </>
  );
}

function PreviewHint(): ReactElement {
  const { basePlace, currentPlace } = usePlaces();
  return (
    <Text color="shiftFill">
      {basePlace && currentPlace
        ? t('hours.previewNeedsHours', { place: currentPlace.name })
        : t('hours.previewNeedsPlaces')}
    </Text>
  );
}

export function PreviewCard({ preview }: { preview: HoursPreview | null }): ReactElement {
  return (
    <Card variant="shift" testID="hours-preview" style={styles.card}>
      {preview ? <ShiftPreview {...preview} /> : <PreviewHint />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_HEIGHT,
    justifyContent: 'center',
    gap: space.x2,
    paddingVertical: space.x3,
  },
});
