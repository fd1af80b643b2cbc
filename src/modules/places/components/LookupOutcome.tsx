import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { Button, List, Notice } from '@/components/ui';
import { useFormatter, useNow, useServices } from '@/hooks';
import { formatWithCountry, formatZoneName, joinText, t } from '@/i18n';
import type { Place } from '@/lib/place';

import type { LookupFailure } from '../locatePlace';
import { PlaceRow } from './PlaceRow';

interface FailureProps {
  reason: LookupFailure;
  onApproximate: () => void;
  /** Absent while search is disabled. */
  onSearch?: () => void;
}

export function LookupFailureNotice({
  reason,
  onApproximate,
  onSearch,
}: FailureProps): ReactElement {
  const { deviceLocation } = useServices();
  const offersApproximate = reason !== 'noApproximate' && reason !== 'noZone';
  return (
    <Notice
      isAlert
      icon={LocateOff}
      title={t(`location.${reason}`)}
      detail={t(`location.${reason}Detail`)}
    >
      {offersApproximate && (
        <Button variant="secondary" label={t('location.useApproximate')} onPress={onApproximate} />
      )}
      {onSearch && <Button variant="secondary" label={t('location.search')} onPress={onSearch} />}
      {reason === 'blocked' && (
        <Button
          variant="secondary"
          label={t('location.openSettings')}
          onPress={() => deviceLocation.openSettings()}
        />
      )}
    </Notice>
  );
}

interface ChoiceProps {
  places: Place[];
  onChoose: (place: Place) => void;
}

/** Asks the user to confirm an approximate place, or to choose between two time zones. */
export function LookupChoice({ places, onChoose }: ChoiceProps): ReactElement {
  const { ipLocator } = useServices();
  const formatter = useFormatter();
  const nowMs = useNow();
  const [firstPlace] = places;
  const approximateNote = t(`location.${ipLocator.method}Note`);

  if (places.length === 1) {
    const title = t('location.confirmApproximate', {
      place: formatWithCountry(firstPlace, 'name'),
    });
    return (
      <Notice isAlert tone="primary" icon={MapPin} title={title} detail={approximateNote}>
        <Button
          label={t('location.confirmPlace', { place: firstPlace.name })}
          onPress={() => onChoose(firstPlace)}
        />
      </Notice>
    );
  }

  return (
    <>
      <Notice
        isAlert
        icon={MapPin}
        title={t('location.chooseZone')}
        detail={joinText(
          [t('location.chooseZoneTip'), firstPlace.source === 'ip' && approximateNote],
          ' ',
        )}
      />
      <List testID="zone-choices">
        {places.map((place) => (
          <PlaceRow
            key={place.id}
            place={place}
            detail={formatZoneName(place.timeZone)}
            formatter={formatter}
            nowMs={nowMs}
            onChoose={onChoose}
          />
        ))}
      </List>
    </>
  );
}
