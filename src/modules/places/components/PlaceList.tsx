import { memo, type ReactElement } from 'react';

import { List, Overline, SectionHeader } from '@/components/ui';
import { useAppState, useFormatter, useNow, usePlaces, useServices } from '@/hooks';
import { formatWithCountry, t } from '@/i18n';
import type { Place } from '@/lib/place';
import { findActiveShift, isValidHours, type PlaceSlot } from '@/lib/schedule';
import { selectCommittedHours } from '@/store';

import { PlaceRow } from './PlaceRow';

interface Props {
  kind: 'results' | 'recent';
  places: Place[];
  slot: PlaceSlot;
  onChoose: (place: Place) => void;
}

export const PlaceList = memo(function PlaceList(props: Props): ReactElement | null {
  const { kind, places, slot, onChoose } = props;
  const { zoneRules } = useServices();
  const { basePlace } = usePlaces();
  const hours = useAppState(selectCommittedHours);
  const formatter = useFormatter();
  const nowMs = useNow();
  if (places.length === 0) return null;

  const comparesShifts = slot === 'currentPlace' && basePlace && isValidHours(hours);
  const schedule = comparesShifts ? { ...hours, basePlace, currentPlace: basePlace } : null;
  const shift = schedule && findActiveShift(schedule, nowMs, zoneRules);

  return (
    <>
      <SectionHeader isOutsideCard title={t(`picker.${kind}`)}>
        <Overline>
          {shift
            ? t('picker.shiftColumn', { date: formatter.formatDate(shift.baseDay) })
            : t('picker.timeColumn')}
        </Overline>
      </SectionHeader>
      <List testID={`places-${kind}`}>
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            detail={formatWithCountry(place, 'region')}
            schedule={schedule}
            formatter={formatter}
            nowMs={nowMs}
            onChoose={onChoose}
          />
        ))}
      </List>
    </>
  );
});
