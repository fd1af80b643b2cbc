/* eslint-disable @typescript-eslint/no-require-imports -- An import would run at app launch. */
import type tzLookup from 'tz-lookup';

import type { GazetteerData } from './format';

export function loadGazetteer(): GazetteerData {
  return require('@assets/data/gazetteer.json');
}

export function loadTzLookup(): typeof tzLookup {
  return require('tz-lookup');
}
