export * from './clockChangeText';
export { formatOtherYear, formatWeekday, WEEKDAY_NAMES } from './dates';
export * from './formatter';
export * from './quantities';
export * from './shiftText';
export * from './summaries';
export * from './translate';
