export { getCountryName } from './countryName';
export type { GazetteerEntry } from './format';
export { findNearestEntry, listTimeZoneCandidates, resolveTimeZone } from './reverseGeocode';
export { searchGazetteer } from './search';
export { findZoneCity } from './zoneCity';
