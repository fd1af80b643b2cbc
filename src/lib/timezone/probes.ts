/** The edition that `RULE_PROBES` was chosen for. A test compares it with the bundled edition. */
export const PROBED_EDITION = '2026f';

/**
 * One instant for each recent rule change, at which an older edition gives another offset than
 * the bundled one. The instants are in the past, so that a later edition still agrees with them.
 */
export const RULE_PROBES: readonly { timeZone: string; instant: string }[] = [
  { timeZone: 'America/Havana', instant: '2026-11-15T12:00:00Z' },
  { timeZone: 'America/Winnipeg', instant: '2026-11-15T12:00:00Z' },
  { timeZone: 'America/Inuvik', instant: '2026-11-15T12:00:00Z' },
  { timeZone: 'America/Edmonton', instant: '2026-11-15T12:00:00Z' },
  { timeZone: 'America/Vancouver', instant: '2026-11-15T12:00:00Z' },
  { timeZone: 'Africa/Casablanca', instant: '2026-11-15T12:00:00Z' },
];
