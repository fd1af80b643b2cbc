import { cpSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { sortUnique } from './check';
import { runExpoCommand } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images'];

const expoModulesSchema = v.record(v.string(), v.object({ path: v.string() }));
const reactNativeConfigSchema = v.object({
  reactNativePath: v.string(),
  dependencies: v.record(v.string(), v.object({ root: v.string() })),
});

/** Generates ios/ and android/ in `outputDirectory`, from a copy, as prebuild edits its inputs. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(outputDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoCommand('expo', 'prebuild', outputDirectory, '--no-install');
}

/** Lists the files ending in `pathSuffix` in every library that is linked into the app. */
export function findLibraryFiles(platform: 'android' | 'ios', pathSuffix: string): string[] {
  const queryAutolinking = (command: string): unknown =>
    JSON.parse(
      runExpoCommand('expo-modules-autolinking', command, '--platform', platform, '--json'),
    );

  const expoModules = v.parse(expoModulesSchema, queryAutolinking('search'));
  const { reactNativePath, dependencies } = v.parse(
    reactNativeConfigSchema,
    queryAutolinking('react-native-config'),
  );
  const libraryDirectories = sortUnique([
    reactNativePath,
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map(({ root }) => root),
  ]);

  const filePaths = libraryDirectories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((relativePath) => relativePath.endsWith(pathSuffix))
      .map((relativePath) => path.join(directory, relativePath)),
  );
  if (filePaths.length === 0) throw new Error(`No ${platform} library has a "${pathSuffix}" file`);
  return filePaths;
}
