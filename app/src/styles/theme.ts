import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, darkColors, lightColors, type Tone } from './tokens/colors';

function buildTheme(colors: Colors, isDark: boolean) {
  return {
    isDark,
    colors,
    shadows: { card: `0 2px 8px ${colors.shadow}`, floating: `0 6px 22px 2px ${colors.shadow}` },
  };
}

export const lightTheme = buildTheme(lightColors, false);
export const darkTheme = buildTheme(darkColors, true);

export type Theme = typeof lightTheme;

/** A theme color, or a tone, which stands for its text color. */
export type ColorName = Exclude<keyof Colors, 'tones'> | Tone;

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

function isTone(name: ColorName): name is Tone {
  return name in lightColors.tones;
}

export function useColor(name: ColorName): string {
  const { colors } = useTheme();
  return isTone(name) ? colors.tones[name].text : colors[name];
}

/** Returns a hook that gives the current theme's style sheet, which is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const sheets = new Map<Theme, Styles>();

  function getSheet(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(buildStyles(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles(): Styles {
    return getSheet(useTheme());
  };
}

/** Each tone's background. They are registered together, since a new CSS rule makes a browser restyle the page. */
export const useTintStyles = createStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors.tones).map(([tone, { tint }]) => [tone, { backgroundColor: tint }]),
  ),
);
