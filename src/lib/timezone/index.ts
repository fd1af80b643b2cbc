export { createBundledZoneRules } from './bundledZoneRules';
export * from './calendar';
export { selectZoneRules, type SelectedZoneRules } from './selectZoneRules';
export { hasEqualOffsets, listTransitions, type Transition } from './transitions';
export type { Interval, ZoneRules } from './types';
export * from './wallTime';
export { getCanonicalZone, isSameZone } from './zoneData';
export * from './zonedTime';
