export const lightColors = {
  background: '#F6F8F9',
  surface: '#FFFFFF',
  text: '#16201F',
  textSecondary: '#566470',
  border: '#E3E8EB',
  controlBorder: '#84919B',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1F4F0',
  freeWindowFill: '#2BA18B',
  carriedWindowFill: '#A3D8CD',
  carriedWindowTint: '#F0FAF7',
  shiftFill: '#3D4DB7',
  onShiftFill: '#FFFFFF',
  shiftTint: '#E8EAFA',
  sleepFill: '#DDE3E8',
  warning: '#8A4B00',
  warningTint: '#FFF1D6',
  error: '#C22B2B',
  errorTint: '#FDECEC',
  shadow: '#16201F14',
  scrim: '#0E141673',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0E1416',
  surface: '#192225',
  text: '#EDF2F2',
  textSecondary: '#9FB0B5',
  border: '#2A363A',
  controlBorder: '#6B7D83',
  primary: '#5AD1BF',
  onPrimary: '#06221F',
  primaryTint: '#12332F',
  freeWindowFill: '#237F70',
  carriedWindowFill: '#1D514A',
  carriedWindowTint: '#142928',
  shiftFill: '#9AA6FF',
  onShiftFill: '#12173A',
  shiftTint: '#252B52',
  sleepFill: '#2A363A',
  warning: '#FFC670',
  warningTint: '#3A2B10',
  error: '#FF8A80',
  errorTint: '#3B1B1A',
  shadow: '#00000040',
  scrim: '#000000A6',
};

/** A fill with its text colour. Work is indigo, free time green, a date or clock change amber. */
export const TONES = {
  neutral: { background: 'sleepFill', foreground: 'text' },
  muted: { background: 'background', foreground: 'textSecondary' },
  primary: { background: 'primaryTint', foreground: 'primary' },
  carried: { background: 'carriedWindowTint', foreground: 'primary' },
  shift: { background: 'shiftTint', foreground: 'shiftFill' },
  solidShift: { background: 'shiftFill', foreground: 'onShiftFill' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

export type Tone = keyof typeof TONES;
