import countryNames from '@assets/data/country-names.json';

import { getCountryName } from '..';

it.each([
  ['PT', 'Portugal'],
  ['HK', 'Hong Kong'],
  ['XK', 'Kosovo'],
  ['ZZ', 'ZZ'],
  ['constructor', 'constructor'],
])('maps %s to %s', (countryCode, expectedName) => {
  expect(getCountryName(countryCode)).toBe(expectedName);
});

it('covers the 249 ISO codes and Kosovo', () => {
  expect(Object.keys(countryNames)).toHaveLength(250);
});
