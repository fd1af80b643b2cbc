import { listCaptures } from './textMatching';

/**
 * Reads the first value of `key` in an XML property list: a boolean, a string or an array of
 * strings. Returns undefined when `key` is absent.
 */
export function readPlistValue(xml: string, key: string): boolean | string | string[] | undefined {
  const match = new RegExp(`<key>${key}</key>\\s*<(\\w+)(?:/>|>(.*?)</\\1>)`, 's').exec(xml);
  if (!match) return undefined;

  const [, tagName, content = ''] = match;
  if (tagName === 'true' || tagName === 'false') return tagName === 'true';
  return tagName === 'array' ? listCaptures(content, /<string>(.*?)<\/string>/g) : content;
}

/** Returns "category reason" for each required-reason API entry of a privacy manifest. */
export function listApiReasons(privacyManifest: string): string[] {
  return privacyManifest.split(/<\/?dict>/).flatMap((entry) => {
    const category = readPlistValue(entry, 'NSPrivacyAccessedAPIType');
    const reasons = readPlistValue(entry, 'NSPrivacyAccessedAPITypeReasons');
    return Array.isArray(reasons) ? reasons.map((reason) => `${category} ${reason}`) : [];
  });
}
