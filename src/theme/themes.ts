import { blendColors } from './color';
import { radii, sizes, spacing } from './metrics';
import { type Colors, palettes, type Tone } from './palettes';
import { fonts, typography } from './typography';

export type ColorScheme = keyof typeof palettes;

/** The fills are opaque, so a tinted element has the same contrast on any surface or the map. */
function createToneColors(color: string, colors: Colors) {
  return {
    text: color,
    fill: blendColors(color, colors.card, 0.12),
    border: blendColors(color, colors.card, 0.35),
    subtleBorder: blendColors(color, colors.card, 0.22),
  };
}

function createTheme(scheme: ColorScheme) {
  const { colors, map } = palettes[scheme];
  const tones = {
    accent: createToneColors(colors.accent, colors),
    success: createToneColors(colors.success, colors),
    warning: createToneColors(colors.warning, colors),
    danger: createToneColors(colors.danger, colors),
    info: createToneColors(colors.info, colors),
    neutral: createToneColors(colors.neutral, colors),
  } satisfies Record<Tone, unknown>;
  const shadows = {
    card: '0 4px 12px rgba(15, 23, 42, 0.04)',
    floating: `0 6px 18px rgba(0, 0, 0, ${scheme === 'dark' ? 0.45 : 0.14})`,
  };
  const isDark = scheme === 'dark';
  return { scheme, isDark, colors, map, tones, shadows, spacing, radii, sizes, fonts, typography };
}

export type Theme = ReturnType<typeof createTheme>;

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
