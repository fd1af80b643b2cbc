import { getCalendars, getLocales } from 'expo-localization';

import { parseCountryCode } from './countryCode';
import type { Localization } from './types';

const MONDAY = 1;

/** The regions of CLDR 48 whose week does not start on Monday. Weekday 0 is Sunday. */
const WEEK_STARTS = [
  { weekday: 5, regionCodes: 'MV' },
  { weekday: 6, regionCodes: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    weekday: 0,
    regionCodes:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
];

function getRegionFirstWeekday(regionCode: string | null): number {
  if (regionCode === null) return MONDAY;
  return WEEK_STARTS.find(({ regionCodes }) => regionCodes.includes(regionCode))?.weekday ?? MONDAY;
}

function is24HourLocale(languageCode: string | null, regionCode: string | null): boolean {
  const languageTag = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

export const localization: Localization = {
  readSettings() {
    const [locale] = getLocales();
    const { uses24hourClock, firstWeekday, timeZone } = getCalendars()[0];
    const regionCode = parseCountryCode(locale.regionCode);

    return {
      regionCode,
      use24h: uses24hourClock ?? is24HourLocale(locale.languageCode, regionCode),
      // expo-localization numbers weekdays from Sunday = 1.
      firstWeekday: firstWeekday === null ? getRegionFirstWeekday(regionCode) : firstWeekday - 1,
      timeZone,
    };
  },
};
