import * as v from 'valibot';

import { placeSchema } from '@/lib/place';

/** Returns `code` as ISO 3166 alpha-2, or null for anything else, such as the UN M49 area "419". */
export function parseCountryCode(code: string | null): string | null {
  const upperCaseCode = code?.toUpperCase();
  return v.is(placeSchema.entries.countryCode, upperCaseCode) ? upperCaseCode : null;
}
