import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

export interface LicenseEntry {
  name: string;
  /** SPDX expression from the package's manifest. */
  license: string;
  /** Paragraphs separated by a blank line; empty when the package has no licence file. */
  text: string;
}

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying)(\.(md|txt))?$/i;

const projectManifestSchema = v.object({ dependencies: v.record(v.string(), v.string()) });
const dependencyManifestSchema = v.object({ license: v.string() });

function readManifest(packageDirectory: string): unknown {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, and drops Markdown heading marks and horizontal rules. */
export function reflowText(text: string): string {
  return text
    .replace(/^#+ |^[-=]{3,}\r?$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readLicenseEntry(projectDirectory: string, name: string): LicenseEntry {
  const packageDirectory = path.join(projectDirectory, 'node_modules', name);
  const { license } = v.parse(dependencyManifestSchema, readManifest(packageDirectory));
  const fileName = readdirSync(packageDirectory).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  const text = fileName ? readFileSync(path.join(packageDirectory, fileName), 'utf8') : '';
  return { name, license, text: reflowText(text) };
}

/** Returns one entry per runtime dependency in the project's package.json, sorted by name. */
export function collectLicenses(projectDirectory: string): LicenseEntry[] {
  const { dependencies } = v.parse(projectManifestSchema, readManifest(projectDirectory));
  return Object.keys(dependencies)
    .sort()
    .map((name) => readLicenseEntry(projectDirectory, name));
}
