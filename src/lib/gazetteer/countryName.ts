import countryNames from '@assets/data/country-names.json';

const nameByCode: Record<string, string> = countryNames;

/** Returns the English name of an ISO 3166-1 alpha-2 code, or `countryCode` if it is unknown. */
export function getCountryName(countryCode: string): string {
  return Object.hasOwn(nameByCode, countryCode) ? nameByCode[countryCode] : countryCode;
}
