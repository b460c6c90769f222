import { StyleSheet } from 'react-native';

import type { ColorScheme, Theme } from './themes';
import { useTheme } from './use-theme';

/** Returns a hook that gives the styles for the active theme. They are built once per scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
