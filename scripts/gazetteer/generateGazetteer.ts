import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { GazetteerData, ZoneCity } from '@/lib/gazetteer/format';

import { listAnchors } from './anchors';
import { addBorderTowns } from './borderTowns';
import { removeDuplicates } from './collections';
import { COUNTRY_CODES, getCountryDisplayName } from './countries';
import { applyCurrentNames } from './currentNames';
import { listCountryPostings, listDivisionPostings } from './divisionTerms';
import { encodeQualifiers } from './encodeQualifiers';
import { encodeRows, type EncodedRows } from './encodeRows';
import { encodeTerms } from './encodeTerms';
import { applyPlaceLists } from './listedPlaces';
import { listKeys } from './nameKeys';
import { isNearBoundary } from './referenceZones';
import { applyRegionList } from './regions';
import { readSourceTowns } from './sourceTowns';
import { sortByWeight, type Town } from './town';
import { listTownPostings } from './townTerms';
import { selectZoneCities } from './zoneCities';
import { listZonePostings } from './zoneTerms';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'data');
const MIN_POPULATION = 5000;
const MAX_FILE_BYTES = 5_000_000;

function writeDataFile(fileName: string, data: object): void {
  const contents = `${JSON.stringify(data)}\n`;
  const byteCount = Buffer.byteLength(contents);
  if (byteCount >= MAX_FILE_BYTES) {
    throw new RangeError(`${fileName} has ${byteCount} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), contents);
  console.log(`${fileName}: ${byteCount} bytes`);
}

/** Omits anchors, and all but the best known of towns that would look the same as results. */
function selectSearchableTowns(towns: readonly Town[]): Town[] {
  return removeDuplicates(sortByWeight(towns.filter((town) => town.name !== '')), (town) =>
    [town.countryCode, town.region, listKeys([town.name]).sort()[0]].join('|'),
  );
}

function buildGazetteer(encoded: EncodedRows, zoneCities: Map<string, Town>): GazetteerData {
  const searchableTowns = selectSearchableTowns(encoded.towns);
  const postings = [
    ...searchableTowns.flatMap(listTownPostings),
    ...listDivisionPostings(searchableTowns, 'region'),
    ...listDivisionPostings(searchableTowns, 'subregion'),
    ...listCountryPostings(searchableTowns),
    ...listZonePostings(searchableTowns, zoneCities),
  ];
  return {
    rows: encoded.rows,
    ...encodeTerms(postings, encoded.towns),
    ...encodeQualifiers(encoded.regionSamples),
  };
}

function createZoneCity({ name, region, countryCode, lat, lon }: Town): ZoneCity {
  return { name, region, countryCode, lat, lon };
}

function selectRowTowns(towns: readonly Town[], zoneCities: ReadonlyMap<string, Town>): Town[] {
  const initialTowns = towns.filter(
    (town) =>
      town.population >= MIN_POPULATION ||
      town.listTier !== null ||
      town.isLikelyDestination ||
      zoneCities.get(town.timeZone) === town,
  );
  const boundaryTowns = towns.filter(isNearBoundary);
  const namedTowns = addBorderTowns(initialTowns, boundaryTowns);
  // findNearestEntry relies on every zone of the table having a named row.
  const anchors = listAnchors(namedTowns, boundaryTowns).filter(({ timeZone }) =>
    zoneCities.has(timeZone),
  );
  const rowTowns = addBorderTowns([...namedTowns, ...anchors], towns);
  console.table({
    rows: rowTowns.length,
    'listed places': towns.filter((town) => town.listTier !== null).length,
    'border towns': rowTowns.length - initialTowns.length - anchors.length,
    anchors: anchors.length,
  });
  return rowTowns;
}

function generateGazetteer(): void {
  const sourceTowns = readSourceTowns();
  const towns = applyPlaceLists(applyRegionList(applyCurrentNames(sourceTowns)));
  const zoneCities = selectZoneCities(towns);
  const encoded = encodeRows(selectRowTowns(towns, zoneCities));
  console.log(`All ${sourceTowns.length} source towns resolve to their reference zone's offsets`);

  writeDataFile('gazetteer.json', buildGazetteer(encoded, zoneCities));
  writeDataFile(
    'zone-cities.json',
    Object.fromEntries([...zoneCities].map(([timeZone, town]) => [timeZone, createZoneCity(town)])),
  );
  writeDataFile(
    'country-names.json',
    Object.fromEntries(COUNTRY_CODES.map((code) => [code, getCountryDisplayName(code)])),
  );
}

generateGazetteer();
