const OFFSET_PATTERN = /^(etc\/)?(?:utc|gmt)?([+-])(\d{1,2})(?:[:.h]?(00|30|45)|[.,](5|75))?h?$/;

/** Returns the search key of a UTC offset. No place name has a key that starts with "#". */
export function createOffsetKey(offsetMinutes: number): string {
  return `#${offsetMinutes}`;
}

/** Returns the key of a `query` such as "UTC+2", "GMT -05:00" or "+5.5", and otherwise null. */
export function parseOffsetKey(query: string): string | null {
  const compactQuery = query
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s()]/g, '')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace('±', '+');
  const match = OFFSET_PATTERN.exec(compactQuery);
  if (!match) {
    return null;
  }
  const [, etcPrefix, sign, hours, minutes = '0', hourFraction = '0'] = match;
  const magnitude = Number(`${hours}.${hourFraction}`) * 60 + Number(minutes);
  // The sign of an Etc/GMT id is inverted: Etc/GMT+5 is UTC-5.
  const isEast = (sign === '+') !== Boolean(etcPrefix);
  return createOffsetKey(isEast ? magnitude : -magnitude);
}
