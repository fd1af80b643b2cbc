/** A release check passes when `actual` deeply equals `expected`. */
export interface Check {
  description: string;
  actual: unknown;
  expected: unknown;
}

export const APP_NAME = 'Farshift';
export const APP_IDENTIFIER = 'app.farshift.mobile';

export function createCheck(description: string, actual: unknown, expected: unknown): Check {
  return { description, actual, expected };
}

export function sortUnique(values: readonly string[]): string[] {
  return [...new Set(values)].sort();
}
