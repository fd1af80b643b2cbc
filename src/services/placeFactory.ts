import { randomUUID } from 'expo-crypto';

import { createPlace } from '@/lib/place';

import type { Clock, PlaceFactory } from './types';

export function createPlaceFactory(clock: Clock): PlaceFactory {
  return (details, source) => createPlace(details, source, randomUUID(), clock.getNowMs());
}
