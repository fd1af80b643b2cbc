/** The 4-point grid, with one half step. */
export const space = { half: 2, x1: 4, x2: 8, x3: 12, x4: 16, x5: 20, x6: 24, x8: 32 } as const;

export const radius = { marker: 3, bar: 5, button: 8, card: 12, sheet: 20, pill: 999 } as const;

export const iconSize = { small: 16, medium: 20, large: 24 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
