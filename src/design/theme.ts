const darkColors = {
  background: '#0D1117',
  card: '#161B22',
  raised: '#1C2128',
  border: '#30363D',
  text: '#F0F6FC',
  secondaryText: '#8B949E',
  accent: '#10B981',
  accentText: '#34D399',
  accentSurface: '#112E2A',
  onAccent: '#0D1117',
  warningText: '#FBBF24',
  warningSurface: '#2E2514',
  danger: '#F87171',
  dangerSurface: '#301D22',
  onDanger: '#0D1117',
  focused: '#10B981',
  unfocused: '#F59E0B',
  unmeasurable: '#8B949E',
  onUnmeasurable: '#0D1117',
  glow: '#10B98114',
  scrim: '#010409B8',
  /** Behind and over camera pictures and clips, in both schemes. */
  videoBackground: '#010409',
  onVideo: '#FFFFFF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...darkColors,
  background: '#FAFAFA',
  card: '#F5F5F4',
  raised: '#E7E5E4',
  border: '#D6D3D1',
  text: '#1C1917',
  secondaryText: '#57534E',
  accent: '#059669',
  accentText: '#046C4E',
  accentSurface: '#DCF2E8',
  warningText: '#92400E',
  warningSurface: '#FDF0D5',
  danger: '#B91C1C',
  dangerSurface: '#FCE7E7',
  onDanger: '#FFFFFF',
  focused: '#059669',
  unfocused: '#D27306',
  unmeasurable: '#78716C',
  onUnmeasurable: '#FFFFFF',
  scrim: '#1C191780',
};

export const COLORS = { dark: darkColors, light: lightColors };
export type ColorScheme = keyof typeof COLORS;

/** All lengths are in points. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 20, xl: 24, full: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
export const MAX_COLUMN_WIDTH = 480;
