import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import committedEntries from '@assets/data/licenses.json';

import { collectLicenses, reflowText } from '../collectLicenses';

it('matches the committed licenses.json (update it with `npm run generate:licenses`)', () => {
  expect(committedEntries).toEqual(collectLicenses(process.cwd()));
});

it('sorts by name and gives empty text to a package without a licence file', () => {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'farshift-licenses-'));
  const files = {
    'package.json': '{"dependencies":{"b":"1","a":"1"},"devDependencies":{"c":"1"}}',
    'node_modules/a/package.json': '{"license":"ISC"}',
    'node_modules/b/package.json': '{"license":"MIT"}',
    'node_modules/b/Licence.txt': 'Licence\ntext\n',
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(projectDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  const entries = collectLicenses(projectDirectory);
  rmSync(projectDirectory, { recursive: true });

  expect(entries).toEqual([
    { name: 'a', license: 'ISC', text: '' },
    { name: 'b', license: 'MIT', text: 'Licence text' },
  ]);
});

it('reflows hard-wrapped Markdown into paragraphs', () => {
  expect(reflowText('# Title\r\n\r\nFirst\r\n  line\r\n \r\n---\r\n\r\nSecond\r\n')).toBe(
    'Title\n\nFirst line\n\nSecond',
  );
});
