import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/ui';
import { useActions, useAppState, useSchedule, useServices } from '@/hooks';
import { t } from '@/i18n';
import { findZoneCity } from '@/lib/gazetteer';

/** Offers a one-tap move while the phone's zone has another offset than the current place. */
export function DeviceZoneNotice({ nowMs }: { nowMs: number }): ReactElement | null {
  const { currentPlace } = useSchedule();
  const { zoneRules, createPlace } = useServices();
  const { choosePlace, dismissDeviceZone } = useActions();
  const deviceZone = useAppState(({ deviceSettings: { timeZone }, dismissedDeviceZone }) =>
    timeZone === dismissedDeviceZone ? null : timeZone,
  );

  // UTC has no city, and an alias of the current zone has an equal offset.
  const city = deviceZone === null ? null : findZoneCity(deviceZone);
  const currentOffset = zoneRules.getOffsetMinutes(currentPlace.timeZone, nowMs);
  if (!city || zoneRules.getOffsetMinutes(city.timeZone, nowMs) === currentOffset) return null;

  return (
    <Notice
      tone="primary"
      icon={Plane}
      title={t('today.deviceZone', { place: city.name })}
      detail={t('today.deviceZoneDetail', { place: currentPlace.name })}
      onDismiss={dismissDeviceZone}
    >
      <Button
        label={t('today.switchPlace', { place: city.name })}
        onPress={() => choosePlace('currentPlace', createPlace(city, 'device'))}
      />
    </Notice>
  );
}
