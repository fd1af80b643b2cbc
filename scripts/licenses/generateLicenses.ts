import { writeFileSync } from 'node:fs';

import { collectLicenses } from './collectLicenses';

const OUTPUT_PATH = 'assets/data/licenses.json';

const entries = collectLicenses(process.cwd());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${entries.length} packages`);
