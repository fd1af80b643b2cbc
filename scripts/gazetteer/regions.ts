import { createNameId } from './currentNames';
import { applyEntries, readList } from './listFile';
import type { Town } from './town';

const listedRegions = readList('regions');

const aliasesByRegion = new Map(
  listedRegions.map(({ label, name, aliases }) => [createNameId(label, name), aliases]),
);

/** Returns `towns` with each listed region renamed to the first name of its entry. */
export function applyRegionList(towns: readonly Town[]): Town[] {
  const divisionIds = new Set(
    towns.flatMap(({ countryCode, region, subregion }) =>
      [region, subregion].map((name) => createNameId(countryCode, name ?? '')),
    ),
  );
  const displayNames = new Map<string, string>();
  applyEntries(listedRegions, ({ label, name, aliases }) => {
    const divisionId = [name, ...aliases]
      .map((text) => createNameId(label, text))
      .find((id) => divisionIds.has(id));
    if (!divisionId) {
      throw new RangeError('no source region has this name or one of its aliases');
    }
    displayNames.set(divisionId, name);
  });
  return towns.map((town) => ({
    ...town,
    region: displayNames.get(createNameId(town.countryCode, town.region ?? '')) ?? town.region,
  }));
}

/** Returns the name of a region or subregion and its listed aliases and codes. */
export function listDivisionNames(countryCode: string, name: string | null): string[] {
  return name ? [name, ...(aliasesByRegion.get(createNameId(countryCode, name)) ?? [])] : [];
}
