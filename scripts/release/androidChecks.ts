import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { APP_IDENTIFIER, APP_NAME, createCheck, sortUnique, type Check } from './check';
import { findLibraryFiles } from './nativeProjects';
import { listCaptures } from './textMatching';

const { Manifest, Resources } = AndroidConfig;

/**
 * Declared by androidx.biometric, a Maven dependency of expo-secure-store. Manifests of Maven
 * dependencies are not in node_modules, so they cannot be read without a Gradle build.
 */
const MAVEN_PERMISSIONS = [
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

const EXPECTED_RESOURCES: [relativePath: string, name: string, expected: string][] = [
  ['values/strings.xml', 'app_name', APP_NAME],
  ['values/strings.xml', 'expo_system_ui_user_interface_style', 'automatic'],
  ['values/strings.xml', 'ExpoLocalization_supportsRTL', 'false'],
  ['values/colors.xml', 'splashscreen_background', '#F6F8F9'],
  ['values-night/colors.xml', 'splashscreen_background', '#0E1416'],
];

/** Applies the manifest merger's rule: the union of all permissions, less the app's removals. */
export function mergePermissions(
  appManifest: AndroidConfig.Manifest.AndroidManifest,
  libraryManifests: readonly AndroidConfig.Manifest.AndroidManifest[],
): string[] {
  const removedNames = (appManifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const declaredNames = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => $['android:name']);
  return sortUnique([...declaredNames, ...MAVEN_PERMISSIONS]).filter(
    (name) => !removedNames.includes(name),
  );
}

/** Returns the `include` and `exclude` elements that apply to a device-to-device transfer. */
function readTransferRules(resourceReference: string | undefined): string[] {
  if (!resourceReference) return [];
  const [rulesPath] = findLibraryFiles('android', `src/main/res/${resourceReference.slice(1)}.xml`);
  return listCaptures(
    readFileSync(rulesPath, 'utf8'),
    /<device-transfer>(.*?)<\/device-transfer>/gs,
  ).flatMap((section) => listCaptures(section, /<(.+?)\s*\/>/g));
}

export async function createAndroidChecks(androidDirectory: string): Promise<Check[]> {
  const mainDirectory = path.join(androidDirectory, 'app/src/main');

  const resourceChecks = await Promise.all(
    EXPECTED_RESOURCES.map(async ([relativePath, name, expected]) => {
      const { resources } = await Resources.readResourcesXMLAsync({
        path: path.join(mainDirectory, 'res', relativePath),
      });
      const resource = (resources.string ?? resources.color)?.find(({ $ }) => $.name === name);
      return createCheck(`${name} in ${relativePath}`, resource?._, expected);
    }),
  );

  const [appManifest, ...libraryManifests] = await Promise.all(
    [
      path.join(mainDirectory, 'AndroidManifest.xml'),
      ...findLibraryFiles('android', 'src/main/AndroidManifest.xml'),
    ].map(Manifest.readAndroidManifestAsync),
  );
  const application = Manifest.getMainApplicationOrThrow(appManifest).$;
  const activity = Manifest.getMainActivityOrThrow(appManifest).$;
  const buildScript = readFileSync(path.join(androidDirectory, 'app/build.gradle'), 'utf8');
  const launcherIcon = readFileSync(
    path.join(mainDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml'),
    'utf8',
  );

  return [
    ...resourceChecks,
    createCheck('application id', listCaptures(buildScript, /applicationId '(.+)'/g), [
      APP_IDENTIFIER,
    ]),
    createCheck('merged permissions', mergePermissions(appManifest, libraryManifests), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]),
    createCheck('cloud backup is off', application['android:allowBackup'], 'false'),
    // From Android 12, allowBackup does not govern a transfer. These rules omit the database
    // domain, which holds async-storage, and exclude the secure store's preferences.
    createCheck(
      'device transfer omits both stores',
      readTransferRules(application['android:dataExtractionRules']),
      ['include domain="sharedpref" path="."', 'exclude domain="sharedpref" path="SecureStore"'],
    ),
    createCheck('portrait only', activity['android:screenOrientation'], 'portrait'),
    createCheck('adaptive icon layers', listCaptures(launcherIcon, /<(\w+) android:drawable/g), [
      'background',
      'foreground',
      'monochrome',
    ]),
  ];
}
