import { writeFileSync } from 'node:fs';

import moment from 'moment-timezone';
import metadata from 'moment-timezone/data/meta/latest.json';
import packedData from 'moment-timezone/data/packed/latest.json';

import type { ZoneData, ZoneTable } from '@/lib/timezone/zoneData';

const OUTPUT_FILE = 'assets/data/zone-rules.json';

// 2025–2037, with a margin for the adjacent dates that a schedule calculation reads.
const START_MS = Date.UTC(2024, 11, 1);
const END_MS = Date.UTC(2038, 1, 1);

/** The zone.tab identifiers. Oslo and Berlin stay two zones, although tzdata links them. */
const countryZones = Object.keys(metadata.zones);
const fixedZones = moment.tz.names().filter((name) => /^Etc\/(UTC|GMT[+-][1-9]\d?)$/.test(name));

function buildZoneTable(timeZone: string): ZoneTable {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not in moment-timezone`);
  const firstIndex = zone.untils.findIndex((untilMs) => untilMs > START_MS);
  const endIndex = zone.untils.findIndex((untilMs) => untilMs >= END_MS) + 1;
  return {
    untilsMs: zone.untils.slice(firstIndex, endIndex).map((untilMs) => Math.min(untilMs, END_MS)),
    offsetsMinutes: zone.offsets.slice(firstIndex, endIndex).map((westOffset) => -westOffset),
    abbreviations: zone.abbrs
      .slice(firstIndex, endIndex)
      .map((abbreviation) => (/^[A-Za-z]+$/.test(abbreviation) ? abbreviation : null)),
  };
}

function getCldrIdentifier(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    // The zone is newer than the ICU data of this Node release.
    return timeZone;
  }
}

const canonicalZones = [...countryZones, ...fixedZones].sort();
const zonesByCldrIdentifier = new Map(
  canonicalZones.map((zone) => [getCldrIdentifier(zone), zone]),
);
const linkTargets = new Map(
  packedData.links.map((link) => link.split('|')).map(([target, name]) => [name, target]),
);

/** CLDR keeps an alias in its country (Iceland is Reykjavik); a tzdata link may not (Abidjan). */
function resolveAlias(alias: string): string {
  const getLinkTarget = (name: string): string => linkTargets.get(name) ?? name;
  return (
    zonesByCldrIdentifier.get(getCldrIdentifier(alias)) ??
    canonicalZones.find((zone) => getLinkTarget(zone) === getLinkTarget(alias)) ??
    alias
  );
}

const zoneData: ZoneData = {
  edition: moment.tz.dataVersion,
  startMs: START_MS,
  endMs: END_MS,
  tables: [],
  tableIndexes: {},
  aliases: {},
};
const serializedTables: string[] = [];

for (const name of moment.tz.names()) {
  const canonicalZone = canonicalZones.includes(name) ? name : resolveAlias(name);
  if (canonicalZone !== name) {
    zoneData.aliases[name] = canonicalZone;
    continue;
  }
  const table = buildZoneTable(name);
  const serializedTable = JSON.stringify(table);
  if (!serializedTables.includes(serializedTable)) {
    serializedTables.push(serializedTable);
    zoneData.tables.push(table);
  }
  zoneData.tableIndexes[name] = serializedTables.indexOf(serializedTable);
}

writeFileSync(OUTPUT_FILE, `${JSON.stringify(zoneData)}\n`);
console.log(
  `${OUTPUT_FILE}: tzdata ${zoneData.edition}, ${Object.keys(zoneData.tableIndexes).length} zones, ` +
    `${Object.keys(zoneData.aliases).length} aliases, ${zoneData.tables.length} tables`,
);
