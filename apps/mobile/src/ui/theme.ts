import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import {
  DARK_COLORS,
  DARK_STUDENT_COLORS,
  FONT_FAMILIES,
  LIGHT_COLORS,
  LIGHT_STUDENT_COLORS,
  type ColorName,
  type ColorPair,
} from './tokens';

export * from './tokens';

type Colors = Record<ColorName, string>;

export type AppTheme = MD3Theme & { colors: Colors; studentColors: typeof LIGHT_STUDENT_COLORS };

function createTheme(base: MD3Theme, colors: Colors, studentColors: AppTheme['studentColors']): AppTheme {
  const { surface } = colors;
  return {
    ...base,
    // Each weight of Inter is its own family, and Android falls back to the system font for any other weight.
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    studentColors,
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS, LIGHT_STUDENT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS, DARK_STUDENT_COLORS);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}

/** A student keeps the same colour pair on every screen and device. */
export function getStudentColors({ studentColors }: AppTheme, studentId: string): ColorPair {
  return studentColors[parseInt(studentId.slice(-4), 16) % studentColors.length] ?? studentColors[0];
}
