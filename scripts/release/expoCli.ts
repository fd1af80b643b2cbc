import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../expoEnvironment';

/** Runs one of the expo package's executables in the repository root and returns its stdout. */
export function runExpoCommand(
  executable: 'expo' | 'expo-modules-autolinking',
  ...commandArguments: string[]
): string {
  return execFileSync('npx', ['--no', '--', executable, ...commandArguments], {
    encoding: 'utf8',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'pipe',
  });
}
