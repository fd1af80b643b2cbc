export interface TextToken {
  fontSize: number;
  lineHeight: number;
  fontWeight: '400' | '500' | '600' | '700';
  /** Cap on the system text size. It is lower for text that is large or in a fixed grid. */
  maxScale: number;
}

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '700', maxScale: 1.15 },
  clock: { fontSize: 30, lineHeight: 36, fontWeight: '700', maxScale: 1 },
  clockSeconds: { fontSize: 16, lineHeight: 18, fontWeight: '400', maxScale: 1 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', maxScale: 1.15 },
  value: { fontSize: 20, lineHeight: 26, fontWeight: '600', maxScale: 1.05 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600', maxScale: 1.3 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', maxScale: 1.5 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600', maxScale: 1.5 },
  column: { fontSize: 14, lineHeight: 20, fontWeight: '400', maxScale: 1.15 },
  cell: { fontSize: 13, lineHeight: 16, fontWeight: '600', maxScale: 1.1 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', maxScale: 1.5 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600', maxScale: 1.5 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', maxScale: 1.3 },
  axis: { fontSize: 12, lineHeight: 16, fontWeight: '400', maxScale: 1.15 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '500', maxScale: 1.15 },
} as const satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof typography;
