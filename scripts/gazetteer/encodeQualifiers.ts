import { KEY_TERMINATOR, type GazetteerData } from '@/lib/gazetteer/format';

import { COUNTRY_CODES, listCountryNames, listCountryTranslations } from './countries';
import { encodeTermList } from './encodeTerms';
import { listKeys } from './nameKeys';
import { listDivisionNames } from './regions';
import type { Town } from './town';

type Qualifiers = Pick<GazetteerData, 'qualifierTerms' | 'regionQualifiers' | 'countryQualifiers'>;

function joinKeys(keys: readonly string[]): string {
  return ['', ...keys, ''].join(KEY_TERMINATOR);
}

export function encodeQualifiers(regionSamples: readonly Town[]): Qualifiers {
  const regionKeys = regionSamples.map(({ countryCode, region, subregion }) =>
    listKeys([region, subregion].flatMap((name) => listDivisionNames(countryCode, name))),
  );
  const countryKeys = COUNTRY_CODES.map((code) =>
    listKeys([code, ...listCountryNames(code), ...listCountryTranslations(code)]),
  );
  const distinctKeys = [...new Set([...regionKeys, ...countryKeys].flat())];
  return {
    qualifierTerms: encodeTermList(distinctKeys.map((key) => ({ key, records: [] }))),
    regionQualifiers: regionKeys.map(joinKeys),
    countryQualifiers: Object.fromEntries(
      COUNTRY_CODES.map((code, index) => [code, joinKeys(countryKeys[index])]),
    ),
  };
}
