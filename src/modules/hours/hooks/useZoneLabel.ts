import { usePlaces } from '@/hooks';
import { t } from '@/i18n';
import type { PlaceSlot } from '@/lib/schedule';

/** "New York time", or "Base time" before that place is chosen. */
export function useZoneLabel(slot: PlaceSlot): string {
  const place = usePlaces()[slot];
  return place ? t('hours.placeTime', { place: place.name }) : t(`hours.${slot}Time`);
}
