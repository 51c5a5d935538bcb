export const LIGHT_COLORS = {
  background: '#F7F7F4',
  surface: '#FFFFFF',
  surfaceVariant: '#EDEEE9',
  outline: '#868E8A',
  outlineVariant: '#E3E4DF',
  onSurface: '#161B19',
  onSurfaceVariant: '#5C6561',
  primary: '#0B6B57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF0E9',
  warning: '#8A4B00',
  warningContainer: '#FDEFD6',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE8E6',
  info: '#3146B8',
  infoContainer: '#E4E8FC',
  inverseSurface: '#242A28',
  inverseOnSurface: '#EFF2F0',
  inversePrimary: '#5FD4B4',
  backdrop: 'rgba(8, 11, 10, 0.5)',
  pressed: 'rgba(22, 27, 25, 0.1)',
  shadow: 'rgba(8, 11, 10, 0.22)',
  /** Drawn over video, so these are the same in both themes. */
  annotation: '#FFC933',
  recording: '#FF453A',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#0E1211',
  surface: '#191E1C',
  surfaceVariant: '#242A28',
  outline: '#6B7470',
  outlineVariant: '#2B322F',
  onSurface: '#EFF2F0',
  onSurfaceVariant: '#9BA5A0',
  primary: '#5FD4B4',
  onPrimary: '#04251D',
  primaryContainer: '#143A31',
  warning: '#F5BE6B',
  warningContainer: '#3B2B10',
  error: '#F6A19A',
  onError: '#421B18',
  errorContainer: '#421B18',
  info: '#B0BCFA',
  infoContainer: '#232B57',
  inverseSurface: '#EFF2F0',
  inverseOnSurface: '#161B19',
  inversePrimary: '#0B6B57',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  pressed: 'rgba(239, 242, 240, 0.12)',
};

export type ColorPair = { text: string; fill: string };

export const LIGHT_STUDENT_COLORS: readonly [ColorPair, ...ColorPair[]] = [
  { text: '#0B6B57', fill: '#DDF0E9' },
  { text: '#3146B8', fill: '#E4E8FC' },
  { text: '#9A4312', fill: '#FCE7DA' },
  { text: '#7B35A8', fill: '#F1E4FA' },
  { text: '#0F6383', fill: '#DCEFF7' },
  { text: '#A62B5C', fill: '#FBE3EC' },
];

export const DARK_STUDENT_COLORS: readonly [ColorPair, ...ColorPair[]] = [
  { text: '#7EDDC2', fill: '#143A31' },
  { text: '#B0BCFA', fill: '#232B57' },
  { text: '#F5B68F', fill: '#452613' },
  { text: '#D9B1F3', fill: '#38204A' },
  { text: '#8FD3EE', fill: '#12333F' },
  { text: '#F5A8C6', fill: '#471C2E' },
];

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { block: 8, chip: 12, button: 14, card: 16, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Without the bottom safe area. */
export const TAB_BAR_HEIGHT = 56;

/** The limit of text scaling in controls whose width is fixed, such as tab labels and calendar cells. */
export const COMPACT_MAX_FONT_SCALE = 1.25;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19, letterSpacing: 0 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  chip: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export type Tone = 'neutral' | 'primary' | 'info' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { text: ColorName; fill: ColorName }> = {
  neutral: { text: 'onSurfaceVariant', fill: 'surfaceVariant' },
  primary: { text: 'primary', fill: 'primaryContainer' },
  info: { text: 'info', fill: 'infoContainer' },
  warning: { text: 'warning', fill: 'warningContainer' },
  error: { text: 'error', fill: 'errorContainer' },
};
