import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_IDENTIFIER, APP_NAME, createCheck, sortUnique, type Check } from './check';
import { findLibraryFiles } from './nativeProjects';
import { listApiReasons, readPlistValue } from './plist';
import { listCaptures } from './textMatching';

const PRIVACY_MANIFEST_NAME = 'PrivacyInfo.xcprivacy';

const EXPECTED_INFO_VALUES = {
  CFBundleDisplayName: APP_NAME,
  ExpoLocalization_supportsRTL: false,
  ITSAppUsesNonExemptEncryption: false,
  NSAllowsArbitraryLoads: false,
  RCTAsyncStorageExcludeFromBackup: true,
  UIBackgroundModes: undefined,
  UIStatusBarStyle: 'UIStatusBarStyleDefault',
  UISupportedInterfaceOrientations: [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationPortraitUpsideDown',
  ],
  UIUserInterfaceStyle: 'Automatic',
};

const EXPECTED_PRIVACY_VALUES = {
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
};

function createPlistChecks(xml: string, expectedValues: Record<string, unknown>): Check[] {
  return Object.entries(expectedValues).map(([key, expected]) =>
    createCheck(key, readPlistValue(xml, key), expected),
  );
}

export function createIosChecks(iosDirectory: string): Check[] {
  const readProjectFile = (...segments: string[]): string =>
    readFileSync(path.join(iosDirectory, ...segments), 'utf8');

  const xcodeProject = readProjectFile(`${APP_NAME}.xcodeproj`, 'project.pbxproj');
  const infoPlist = readProjectFile(APP_NAME, 'Info.plist');
  const privacyManifest = readProjectFile(APP_NAME, PRIVACY_MANIFEST_NAME);
  const splashColors = readProjectFile(
    APP_NAME,
    'Images.xcassets/SplashScreenBackground.colorset/Contents.json',
  );
  const usageKeys = sortUnique(listCaptures(infoPlist, /<key>(\w+UsageDescription)</g));
  const libraryApiReasons = findLibraryFiles('ios', PRIVACY_MANIFEST_NAME).flatMap((filePath) =>
    listApiReasons(readFileSync(filePath, 'utf8')),
  );

  return [
    createCheck(
      'bundle identifier',
      sortUnique(listCaptures(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]+)/g)),
      [APP_IDENTIFIER],
    ),
    ...createPlistChecks(infoPlist, EXPECTED_INFO_VALUES),
    // expo-location links Core Motion, so App Store validation requires the motion string.
    createCheck('usage strings', usageKeys, [
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]),
    createCheck(
      'no usage string is a plugin default',
      usageKeys.filter((key) => !String(readPlistValue(infoPlist, key)).includes(APP_NAME)),
      [],
    ),
    createCheck('dark splash screen', splashColors.includes('"dark"'), true),
    createCheck(
      'privacy manifest is a bundle resource',
      xcodeProject.includes(`${PRIVACY_MANIFEST_NAME} in Resources`),
      true,
    ),
    ...createPlistChecks(privacyManifest, EXPECTED_PRIVACY_VALUES),
    createCheck(
      'required-reason APIs equal those of the linked libraries',
      sortUnique(listApiReasons(privacyManifest)),
      sortUnique(libraryApiReasons),
    ),
  ];
}
