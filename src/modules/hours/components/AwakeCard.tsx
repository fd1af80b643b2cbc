import Bed from 'lucide-react-native/icons/bed';
import type { ReactElement } from 'react';

import { Button, Caption, Card, Column, Row, SectionHeader } from '@/components/ui';
import { useActions } from '@/hooks';
import { formatDuration, joinText, t, type Formatter } from '@/i18n';
import { getMinutesOutsideAwake, suggestAwakeHours } from '@/lib/schedule';

import type { HoursPreview } from '../hooks/useHoursPreview';
import { useZoneLabel } from '../hooks/useZoneLabel';
import { TimeField } from './TimeField';

function SuggestionChip({ shift, context }: HoursPreview): ReactElement | null {
  const { editHours } = useActions();
  const { schedule, formatter, zoneRules } = context;
  const suggestion = suggestAwakeHours(schedule, shift, zoneRules);
  if (!suggestion) return null;

  const { reason, hours } = suggestion;
  const outsideMinutes = getMinutesOutsideAwake(schedule, shift, zoneRules);
  const range = formatter.formatHoursRange(hours.awakeStart, hours.awakeEnd);
  return (
    <>
      <Caption>
        {outsideMinutes > 0
          ? t('today.outsideAwake', { duration: formatDuration(outsideMinutes) })
          : t('hours.restoreDefaultReason')}
      </Caption>
      <Button
        variant="chip"
        icon={Bed}
        label={t(`hours.${reason}`, { range })}
        onPress={() => editHours(hours)}
      />
    </>
  );
}

interface Props {
  preview: HoursPreview | null;
  formatter: Formatter;
}

export function AwakeCard({ preview, formatter }: Props): ReactElement {
  const zoneLabel = useZoneLabel('currentPlace');
  return (
    <Card>
      <Column gap="x2">
        <SectionHeader title={joinText([t('hours.awake'), zoneLabel])} />
        <Row>
          <TimeField field="awakeStart" zoneDetail={zoneLabel} formatter={formatter} />
          <TimeField field="awakeEnd" zoneDetail={zoneLabel} formatter={formatter} />
        </Row>
        {preview && <SuggestionChip {...preview} />}
      </Column>
    </Card>
  );
}
