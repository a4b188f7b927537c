import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './theme';

/** Returns a hook whose style sheet is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
