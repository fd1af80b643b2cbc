import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Coordinates } from '@/lib/place';

/** One `Name | Alias | Alias @ lat, lon` entry of a line `label: entry; entry`. */
export interface ListEntry {
  label: string;
  name: string;
  aliases: string[];
  point: Coordinates | null;
}

const LINE_PATTERN = /^([^:]+): (.+)$/;
const ENTRY_PATTERN = /^([^@]+)(?:@ *(-?[\d.]+), *(-?[\d.]+))?$/;

export function splitNames(text: string): string[] {
  return text.split('|').map((name) => name.trim());
}

function matchSyntax(pattern: RegExp, text: string, listName: string): string[] {
  const match = pattern.exec(text.trim());
  if (!match) {
    throw new SyntaxError(`list "${listName}": "${text}" does not match ${pattern}`);
  }
  return match.slice(1);
}

/** Returns the entries of lists/`listName`.txt in order, skipping blank lines and # comments. */
export function readList(listName: string): ListEntry[] {
  return readFileSync(path.join(__dirname, 'lists', `${listName}.txt`), 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .flatMap((line) => {
      const [label, entries] = matchSyntax(LINE_PATTERN, line, listName);
      return entries.split(';').map((entry) => {
        const [names, lat, lon] = matchSyntax(ENTRY_PATTERN, entry, listName);
        const [name, ...aliases] = splitNames(names);
        return { label, name, aliases, point: lat ? { lat: Number(lat), lon: Number(lon) } : null };
      });
    });
}

/** Calls `applyEntry` for each of `entries`, then throws one error that names all failures. */
export function applyEntries<Entry extends ListEntry>(
  entries: readonly Entry[],
  applyEntry: (entry: Entry) => void,
): void {
  const failures: string[] = [];
  for (const entry of entries) {
    try {
      applyEntry(entry);
    } catch (error) {
      failures.push(`${entry.label}: ${entry.name}: ${String(error)}`);
    }
  }
  if (failures.length > 0) {
    throw new Error(`the maintained lists have invalid entries:\n${failures.join('\n')}`);
  }
}
