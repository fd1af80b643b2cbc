import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { Header, IconButton, Row } from '@/components/ui';
import { useNow, useSchedule, useServices } from '@/hooks';
import { t } from '@/i18n';
import { buildDayModel, findActiveShift, getLocalDay, PLACE_SLOTS } from '@/lib/schedule';

import { ClockCard } from '../components/ClockCard';
import { DeviceZoneNotice } from '../components/DeviceZoneNotice';
import { FreeTimeCard } from '../components/FreeTimeCard';
import {
  ApproximatePlaceNotice,
  OutsideAwakeNotice,
  StartChangeNotice,
} from '../components/ScheduleNotices';
import { ShiftCard } from '../components/ShiftCard';
import { ZoneDifference } from '../components/ZoneDifference';

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const { zoneRules } = useServices();
  const nowMs = useNow();
  const today = getLocalDay(schedule, nowMs, zoneRules);
  const shift = findActiveShift(schedule, nowMs, zoneRules);

  return (
    <Screen
      header={
        <Header title={t('today.title')}>
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
    >
      <DeviceZoneNotice nowMs={nowMs} />
      <Row style={styles.clocks}>
        {PLACE_SLOTS.map((slot) => (
          <ClockCard key={slot} slot={slot} nowMs={nowMs} />
        ))}
      </Row>
      <ZoneDifference nowMs={nowMs} />
      {PLACE_SLOTS.map((slot) => (
        <ApproximatePlaceNotice key={slot} slot={slot} />
      ))}
      <ShiftCard shift={shift} today={today} nowMs={nowMs} />
      <StartChangeNotice nowMs={nowMs} />
      <FreeTimeCard day={buildDayModel(schedule, today, zoneRules)} nowMs={nowMs} />
      <OutsideAwakeNotice shift={shift} />
    </Screen>
  );
}

const styles = StyleSheet.create({ clocks: { alignItems: 'stretch' } });
