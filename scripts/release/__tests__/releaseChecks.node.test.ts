import { mergePermissions } from '../androidChecks';
import { isDevelopmentSource } from '../bundleChecks';
import { listApiReasons, readPlistValue } from '../plist';

function createManifest(declaredNames, removedNames = []) {
  const permissions = [...declaredNames, ...removedNames].map((name) => ({
    $: {
      'android:name': `android.permission.${name}`,
      'tools:node': removedNames.includes(name) ? 'remove' : undefined,
    },
  }));
  return { manifest: { 'uses-permission': permissions } };
}

it('keeps each library and Maven permission that the app does not remove', () => {
  const appManifest = createManifest(['INTERNET'], ['VIBRATE', 'USE_BIOMETRIC']);
  const libraryManifests = [createManifest(['CAMERA', 'INTERNET', 'VIBRATE']), { manifest: {} }];

  expect(mergePermissions(appManifest, libraryManifests)).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.USE_FINGERPRINT',
  ]);
});

it.each([
  ['/dev/index.ts', true],
  ['/test/fixtures/zone-cases.json', true],
  ['/src/__tests__/helpers.ts', true],
  ['/src/services/__tests__/nativeModuleMocks.ts', true],
  ['/src/services/deviceLocation.ts', false],
  ['/node_modules/library/dev/index.js', false],
])('classifies %s as development source: %p', (source, expected) => {
  expect(isDevelopmentSource(source)).toBe(expected);
});

it.each([
  ['<key>Key</key>\n  <false/>', false],
  ['<key>Key</key><true/>', true],
  ['<key>Key</key><string>a</string><key>Other</key><string>b</string>', 'a'],
  ['<key>Key</key><array/>', []],
  ['<key>Key</key><array>\n<string>a</string>\n<string>b</string>\n</array>', ['a', 'b']],
  ['<key>KeySuffix</key><true/>', undefined],
])('reads the property list value in %j', (xml, expected) => {
  expect(readPlistValue(xml, 'Key')).toEqual(expected);
});

it('pairs each API reason with its own category, in either key order', () => {
  const privacyManifest = `
    <dict>
      <key>NSPrivacyAccessedAPIType</key><string>DiskSpace</string>
      <key>NSPrivacyAccessedAPITypeReasons</key><array><string>E174.1</string></array>
    </dict>
    <dict>
      <key>NSPrivacyAccessedAPITypeReasons</key><array><string>CA92.1</string></array>
      <key>NSPrivacyAccessedAPIType</key><string>UserDefaults</string>
    </dict>`;

  expect(listApiReasons(privacyManifest)).toEqual(['DiskSpace E174.1', 'UserDefaults CA92.1']);
});
