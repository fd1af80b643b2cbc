import { searchGazetteer } from '@/lib/gazetteer';

import type { PlaceFactory, PlaceSearch } from './types';

export function createPlaceSearch(createPlace: PlaceFactory): PlaceSearch {
  return {
    search: async (query) =>
      searchGazetteer(query).map((details) => createPlace(details, 'search')),
  };
}
