import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { createCheck, type Check } from './check';
import { runExpoCommand } from './expoCli';

/** The output directory of `npm run build`. */
export const BUILD_DIRECTORY = 'dist/native';

const PLATFORMS = ['ios', 'android'];
const MAX_ANDROID_BYTECODE_MB = 9;

const metadataSchema = v.object({
  fileMetadata: v.record(v.string(), v.object({ bundle: v.string() })),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getBundlePath(exportDirectory: string, platform: string): string {
  const { fileMetadata } = v.parse(
    metadataSchema,
    readJson(path.join(exportDirectory, 'metadata.json')),
  );
  return path.join(exportDirectory, fileMetadata[platform].bundle);
}

/** `source` is a source map path, which starts with "/" at the repository root. */
export function isDevelopmentSource(source: string): boolean {
  return /^\/(dev|test|e2e|bench|scripts|src\/(.+\/)?__tests__)\//.test(source);
}

/** Exports both bundles again into `exportDirectory`, since the build has no source maps. */
export function createBundleChecks(exportDirectory: string): Check[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand(
    'expo',
    'export',
    ...platformArguments,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    exportDirectory,
  );

  const sourceChecks = PLATFORMS.flatMap((platform) => {
    const { sources } = v.parse(
      sourceMapSchema,
      readJson(`${getBundlePath(exportDirectory, platform)}.map`),
    );
    return [
      createCheck(`${platform} has the production entry`, sources.includes('/index.ts'), true),
      createCheck(
        `${platform} has no development or test code in its ${sources.length} sources`,
        sources.filter(isDevelopmentSource),
        [],
      ),
    ];
  });

  const bytecodePath = getBundlePath(BUILD_DIRECTORY, 'android');
  const bytecodeMb = statSync(bytecodePath).size / 1_000_000;
  return [
    ...sourceChecks,
    createCheck('android is Hermes bytecode', path.extname(bytecodePath), '.hbc'),
    createCheck(
      `android bytecode is ${bytecodeMb.toFixed(2)} MB (limit ${MAX_ANDROID_BYTECODE_MB} MB)`,
      bytecodeMb < MAX_ANDROID_BYTECODE_MB,
      true,
    ),
  ];
}
