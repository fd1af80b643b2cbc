import moment from 'moment-timezone';

import { readList } from './listFile';

/** tzdata omits the uninhabited BV and HM, and Kosovo's user-assigned XK. */
export const COUNTRY_CODES = [...new Set([...moment.tz.countries(), 'BV', 'HM', 'XK'])].sort();

/** Languages in which every country's name is searchable, besides the country's own. */
const SEARCH_LANGUAGES = ['en', 'es', 'pt', 'fr', 'de'];

const listedCountries = new Map(readList('countries').map((entry) => [entry.label, entry]));

function translateCountry(countryCode: string, language: string): string {
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
}

export function getCountryDisplayName(countryCode: string): string {
  return (
    listedCountries.get(countryCode)?.name ??
    translateCountry(countryCode, 'en')
      .replace(' & ', ' and ')
      .replace(/^St\. /, 'Saint ')
  );
}

/** Returns the English name of the country and its listed aliases. */
export function listCountryNames(countryCode: string): string[] {
  return [getCountryDisplayName(countryCode), ...(listedCountries.get(countryCode)?.aliases ?? [])];
}

export function listCountryTranslations(countryCode: string): string[] {
  const localLanguage = new Intl.Locale(`und-${countryCode}`).maximize().language ?? 'en';
  return [...SEARCH_LANGUAGES, localLanguage].map((language) =>
    translateCountry(countryCode, language),
  );
}
