import { encodeDegrees, encodeRecord, ROW_FIELDS, type RowTable } from '@/lib/gazetteer/format';

import { groupByKeys } from './collections';
import type { Town } from './town';

export interface EncodedRows {
  rows: RowTable;
  /** The town of each row. */
  towns: Town[];
  /** One town of each element of `rows.regions`. */
  regionSamples: Town[];
}

function createDivisionId({ countryCode, region, subregion }: Town): string {
  return [countryCode, region, subregion].join('|');
}

export function encodeRows(unsortedTowns: Iterable<Town>): EncodedRows {
  const towns = [...unsortedTowns].sort((first, second) => first.lat - second.lat);
  const timeZones = [...new Set(towns.map((town) => town.timeZone))].sort();
  const divisions = groupByKeys(towns, (town) => [createDivisionId(town)]);
  const regionSamples = [...divisions.values()].map(([town]) => town);
  const regionIndices = new Map([...divisions.keys()].map((id, index) => [id, index]));

  let names = '';
  const records = towns.map((town) => {
    names += town.name;
    return encodeRecord(ROW_FIELDS, {
      lat: encodeDegrees(town.lat),
      lon: encodeDegrees(town.lon),
      zoneIndex: timeZones.indexOf(town.timeZone),
      regionIndex: regionIndices.get(createDivisionId(town)) ?? -1,
      nameEnd: names.length,
    });
  });
  const districtIndices = towns.flatMap((town, index) =>
    town.category === 'district' ? [index] : [],
  );
  const regions = regionSamples.map((town) => town.countryCode + (town.region ?? ''));
  return {
    rows: { records: records.join(''), names, timeZones, regions, districtIndices },
    towns,
    regionSamples,
  };
}
