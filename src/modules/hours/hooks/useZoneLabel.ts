import { useAppState } from '@/hooks';
import { t } from '@/i18n';
import type { PlaceSlot } from '@/lib/schedule';
import { selectCommittedSteps } from '@/store';

/** "New York time", or "Base time" before that place is chosen. */
export function useZoneLabel(slot: PlaceSlot): string {
  const place = useAppState((state) => selectCommittedSteps(state)[slot]);
  return place ? t('hours.placeTime', { place: place.name }) : t(`hours.${slot}Time`);
}
