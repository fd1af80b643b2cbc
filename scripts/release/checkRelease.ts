import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { createAndroidChecks } from './androidChecks';
import { BUILD_DIRECTORY, createBundleChecks } from './bundleChecks';
import type { Check } from './check';
import { createIosChecks } from './iosChecks';
import { generateNativeProjects } from './nativeProjects';

function reportChecks(heading: string, checks: readonly Check[]): void {
  console.log(heading);
  for (const { description, actual, expected } of checks) {
    if (isDeepStrictEqual(actual, expected)) {
      console.log(`  pass  ${description}`);
    } else {
      console.log(`  FAIL  ${description}`, { expected, actual });
      process.exitCode = 1;
    }
  }
}

async function checkRelease(): Promise<void> {
  if (!existsSync(BUILD_DIRECTORY)) {
    throw new Error(`${BUILD_DIRECTORY} does not exist: run "npm run build" first`);
  }

  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'farshift-release-'));
  try {
    generateNativeProjects(temporaryDirectory);
    reportChecks('Android', await createAndroidChecks(path.join(temporaryDirectory, 'android')));
    reportChecks('iOS', createIosChecks(path.join(temporaryDirectory, 'ios')));
    reportChecks('Bundles', createBundleChecks(path.join(temporaryDirectory, 'export')));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void checkRelease();
