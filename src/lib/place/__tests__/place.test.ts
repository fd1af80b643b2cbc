import { buildPlace } from '@test/builders';

import { addRecentPlace, normalizeLabel, roundCoordinates } from '..';

describe('addRecentPlace', () => {
  const lisbon = buildPlace('Europe/Lisbon', { lat: 38.7251, lon: -9.1498 });
  const berlin = buildPlace('Europe/Berlin');

  it.each([
    ['coordinates equal to 3 decimals', { name: 'Lisboa', lat: 38.7249 }],
    ['an equal name, region, country and zone', { lat: 38.8 }],
  ])('replaces an entry with %s', (_, overrides) => {
    const place = { ...lisbon, ...overrides };
    expect(addRecentPlace([berlin, lisbon], place)).toEqual([place, berlin]);
  });

  it('keeps the 10 newest entries', () => {
    const places = Array.from({ length: 12 }, (_, lat) => ({ ...lisbon, name: `${lat}`, lat }));
    expect(places.reduce(addRecentPlace, [])).toEqual(places.slice(2).reverse());
  });
});

it.each([
  ['  San \n Cristóbal ', 'San Cristóbal'],
  ['a\u0000b\ud800', 'ab'],
  ['🌍'.repeat(100), '🌍'.repeat(60)],
])('normalizes the label %j', (label, expected) => {
  expect(normalizeLabel(label)).toBe(expected);
});

it('rounds coordinates without a negative zero', () => {
  expect(roundCoordinates({ lat: 51.5074, lon: -0.001 }, 2)).toEqual({ lat: 51.51, lon: 0 });
});
