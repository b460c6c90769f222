import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';

export function createPaperTheme({ isDark, colors, tones, fonts }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.card,
      primaryContainer: tones.accent.fill,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      secondaryContainer: tones.accent.fill,
      onSecondaryContainer: colors.accent,
      tertiaryContainer: tones.accent.fill,
      onTertiaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.input,
      onSurfaceVariant: colors.caption,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}
