import { normalizeLabel } from '@/lib/place';
import { getCanonicalZone } from '@/lib/timezone';
import zoneCities from '@assets/data/zone-cities.json';

import { getCountryName } from '..';
import { loadGazetteer } from '../lazyModules';
import { countRows, readEntry } from '../rowTable';

const { rows } = loadGazetteer();

it('has only named rows with a known country and labels that can be stored unchanged', () => {
  const invalidEntries = Array.from({ length: countRows(rows) }, (_, index) =>
    readEntry(rows, index),
  ).filter(
    ({ name, region, countryCode }) =>
      name !== '' &&
      (getCountryName(countryCode) === countryCode ||
        [name, region ?? ''].some((label) => normalizeLabel(label) !== label)),
  );
  expect(invalidEntries).toEqual([]);
});

it('has only canonical zones, each with a city', () => {
  expect(rows.timeZones.map(getCanonicalZone)).toEqual(Object.keys(zoneCities));
});

it('loads the gazetteer and tz-lookup on first use only', () => {
  const loadedModules: string[] = [];
  jest.resetModules();
  for (const moduleName of ['@assets/data/gazetteer.json', 'tz-lookup']) {
    jest.doMock(moduleName, () => {
      loadedModules.push(moduleName);
      return jest.requireActual(moduleName);
    });
  }
  const gazetteer = jest.requireActual('..');

  gazetteer.findZoneCity('Europe/Lisbon');
  gazetteer.getCountryName('PT');
  expect(loadedModules).toEqual([]);

  gazetteer.searchGazetteer('Lisbon');
  expect(loadedModules).toEqual(['@assets/data/gazetteer.json']);

  gazetteer.resolveTimeZone(0, 0);
  expect(loadedModules).toEqual(['@assets/data/gazetteer.json', 'tz-lookup']);
});
