import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {type Theme, THEMES} from './themes';

export const ThemeContext = createContext<Theme>(THEMES.paper);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Turns a style factory into a hook. The factory runs once for each theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(createStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
