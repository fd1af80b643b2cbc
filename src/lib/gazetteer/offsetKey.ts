const OFFSET_PATTERN =
  /^(etc\/)?(?:utc|gmt|(?=[+-]))([+-]?)(\d{1,2})(?:[:.h]?(00|30|45)|[.,](5|75))?h?$/;

function normalizeSigns(query: string): string {
  return query
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace('±', '+');
}

/** Returns `query` without the offsets that accompany a name: "EST (UTC-5)", "(GMT+1) Paris". */
export function removeOffsets(query: string): string {
  return normalizeSigns(query).replace(/\b(?:utc|gmt)\s*[+-]\s*\d[\d:.]*/g, ' ');
}

/** Returns the search key of a UTC offset. No place name has a key that starts with "#". */
export function createOffsetKey(offsetMinutes: number): string {
  return `#${offsetMinutes}`;
}

/** Returns the key of a `query` such as "UTC+2", "GMT -05:00" or "+5.5", and otherwise null. */
export function parseOffsetKey(query: string): string | null {
  const match = OFFSET_PATTERN.exec(normalizeSigns(query).replace(/\s|^[^\w+-]+|\W+$/g, ''));
  if (!match) {
    return null;
  }
  const [, etcPrefix, sign, hours, minutes = '0', hourFraction = '0'] = match;
  const magnitude = Number(`${hours}.${hourFraction}`) * 60 + Number(minutes);
  // The sign of an Etc/GMT id is inverted: Etc/GMT+5 is UTC-5.
  const isEast = (sign !== '-') !== Boolean(etcPrefix);
  return createOffsetKey(isEast ? magnitude : -magnitude);
}
