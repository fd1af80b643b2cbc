import { useNavigation } from '@react-navigation/native';
import Bed from 'lucide-react-native/icons/bed';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useSchedule, useServices, useTextContext } from '@/hooks';
import { describeStartChange, formatDuration, t } from '@/i18n';
import {
  findUpcomingStartChange,
  getMinutesOutsideAwake,
  type PlaceSlot,
  type Shift,
} from '@/lib/schedule';

export function StartChangeNotice({ nowMs }: { nowMs: number }): ReactElement | null {
  const navigation = useNavigation();
  const context = useTextContext();
  const change = findUpcomingStartChange(context.schedule, nowMs, context.zoneRules);
  if (!change) return null;
  const localDay = change.shift.start.epochDay;
  return (
    <Notice
      icon={CalendarClock}
      {...describeStartChange(change, nowMs, context)}
      onPress={() => navigation.navigate('DayDetail', { localDay, origin: 'today' })}
    />
  );
}

export function OutsideAwakeNotice({ shift }: { shift: Shift }): ReactElement | null {
  const navigation = useNavigation();
  const minutes = getMinutesOutsideAwake(useSchedule(), shift, useServices().zoneRules);
  if (minutes === 0) return null;
  return (
    <Notice
      icon={Bed}
      title={t('today.outsideAwake', { duration: formatDuration(minutes) })}
      detail={t('today.outsideAwakeAction')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Hours' })}
    />
  );
}

export function ApproximatePlaceNotice({ slot }: { slot: PlaceSlot }): ReactElement | null {
  const navigation = useNavigation();
  const { ipLocator } = useServices();
  const place = useSchedule()[slot];
  if (place.source !== 'ip') return null;
  return (
    <Notice
      tone="primary"
      icon={MapPin}
      title={t('today.approximate', { place: place.name })}
      detail={t(`location.${ipLocator.method}Note`)}
      onPress={() => navigation.navigate('PlacePicker', { slot })}
    />
  );
}
