import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { BackHeader, Caption, Column, IconButton, Row } from '@/components/ui';
import { useNow, useTextContext } from '@/hooks';
import { formatDuration, formatFreeTotal, formatOtherYear, joinText, t } from '@/i18n';
import { buildDayModel, getAdjacentDay, getLocalDay } from '@/lib/schedule';
import type { RootScreenProps } from '@/navigation/routes';

import { DayNotices } from '../components/DayNotices';
import { DaySummary } from '../components/DaySummary';
import { Timeline } from '../components/Timeline';

export function DayDetailScreen({ navigation, route }: RootScreenProps<'DayDetail'>): ReactElement {
  const { localDay, origin } = route.params;
  const { schedule, formatter, zoneRules } = useTextContext();
  const nowMs = useNow();
  const today = getLocalDay(schedule, nowMs, zoneRules);
  const day = buildDayModel(schedule, localDay, zoneRules);
  const workTotal =
    day.workMinutes > 0 && t('segment.workTotal', { duration: formatDuration(day.workMinutes) });

  function renderStepButton(stepDays: 1 | -1): ReactElement {
    const adjacentDay = getAdjacentDay(localDay, stepDays, today);
    return (
      <IconButton
        icon={stepDays < 0 ? ChevronLeft : ChevronRight}
        label={t(stepDays < 0 ? 'day.previous' : 'day.next')}
        color="primary"
        disabled={adjacentDay === null}
        onPress={() => navigation.setParams({ localDay: adjacentDay ?? localDay })}
      />
    );
  }

  return (
    <Screen
      header={
        <BackHeader
          title={formatter.formatLongDate(localDay)}
          subtitle={formatOtherYear(localDay, today)}
          backTitle={t(`${origin}.title`)}
          onBack={navigation.goBack}
        />
      }
      hasFooterBar
      footer={
        <Row>
          {renderStepButton(-1)}
          <Column fill accessible>
            <Caption isCentered color="text">
              {joinText([workTotal, formatFreeTotal(day)])}
            </Caption>
            <Caption isCentered>
              {t('day.awake', { range: formatter.formatSpanFromDay(day.awakeSpan, localDay) })}
            </Caption>
          </Column>
          {renderStepButton(1)}
        </Row>
      }
    >
      <DayNotices day={day} nowMs={nowMs} />
      <Timeline day={day} nowMs={nowMs} />
      <DaySummary day={day} />
    </Screen>
  );
}
