import type { TextStyle } from 'react-native';

const palette = {
  white: '#FFFFFF',
  slate50: '#F8FAFC',
  slate100: '#F1F5F9',
  slate200: '#E2E8F0',
  slate300: '#CBD5E1',
  slate400: '#94A3B8',
  slate500: '#64748B',
  slate600: '#475569',
  slate700: '#334155',
  slate800: '#1E293B',
  blue50: '#EFF6FF',
  blue200: '#BFDBFE',
  blue300: '#93C5FD',
  blue600: '#2563EB',
  amber100: '#FEF3C7',
  amber300: '#FCD34D',
  amber500: '#F59E0B',
  amber800: '#92400E',
  green700: '#15803D',
  red50: '#FEF2F2',
  red200: '#FECACA',
  red600: '#DC2626',
  red700: '#B91C1C',
} as const;

export const colors = {
  screen: palette.white,
  card: palette.slate50,
  inset: palette.slate100,
  border: palette.slate200,
  inputBorder: palette.slate300,
  backdrop: 'rgba(15, 23, 42, 0.55)',
  cameraSurface: palette.slate800,

  title: palette.slate800,
  body: palette.slate700,
  secondary: palette.slate600,
  /** Has 4.5:1 contrast on `screen` and `card` only. */
  muted: palette.slate500,
  inverse: palette.white,

  accent: palette.blue600,
  accentTint: palette.blue50,
  accentTintBorder: palette.blue200,
  amber: palette.amber800,
  amberTint: palette.amber100,
  amberTintBorder: palette.amber300,
  amberMarker: palette.amber500,
  success: palette.green700,
  danger: palette.red600,
  dangerOnTint: palette.red700,
  dangerTint: palette.red50,
  dangerTintBorder: palette.red200,

  phaseReady: palette.slate800,
  phaseWork: palette.blue600,
  phaseRest: palette.green700,
  phasePaused: palette.slate600,
  phaseControl: 'rgba(15, 23, 42, 0.3)',
  phaseTrack: 'rgba(255, 255, 255, 0.25)',

  figureNear: palette.slate700,
  figureFar: palette.slate400,
  figureGround: palette.slate300,
  equipmentNear: palette.blue600,
  equipmentFar: palette.blue300,
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 6, control: 8, card: 10, sheet: 16, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  timerControl: 64,
  thumbnail: 48,
  columnWidth: 480,
} as const;

export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  clock: 'BarlowCondensed-Bold',
} as const;

const createTextStyle = (
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
): TextStyle => ({
  fontFamily: fontFamilies[weight],
  fontSize,
  lineHeight,
});

export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: createTextStyle('bold', 28, 34),
  figure: { ...createTextStyle('bold', 22, 28), ...tabularFigures },
  header: createTextStyle('bold', 18, 22),
  cardTitle: createTextStyle('bold', 15, 22),
  label: createTextStyle('semibold', 15, 22),
  body: createTextStyle('regular', 15, 22),
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  sectionLabel: createTextStyle('bold', 13, 18),
  chip: createTextStyle('semibold', 13, 18),
  footnote: createTextStyle('regular', 13, 18),
  tag: createTextStyle('semibold', 12, 16),
  caption: createTextStyle('regular', 12, 16),
} satisfies Record<string, TextStyle>;
