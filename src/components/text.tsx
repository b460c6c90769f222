import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/theme/palettes';
import type { FontWeight, TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

/** Headings scale less than body text, as the platforms' own text styles do. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 26) return 1.4;
  return fontSize >= 18 ? 1.75 : 2;
}

/** Prevents a line break inside "4:00 PM" or "0.2 mi". */
function attachUnits(text: string): string {
  return text.replace(/(\d) (AM|PM|ft|mi|km)\b/g, '$1\u00A0$2');
}

export function Text({
  variant = 'body',
  color = variant === 'caption' || variant === 'overline' ? 'caption' : 'text',
  weight,
  align,
  isTabular,
  style,
  children,
  ...props
}: TextProps) {
  const { colors, fonts, typography } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </PaperText>
  );
}
