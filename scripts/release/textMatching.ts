/** Returns the first capture group of each match of the global `pattern` in `text`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}
