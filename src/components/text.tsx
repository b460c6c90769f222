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

const LARGE_FONT_SIZE = 26;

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
      // Headlines scale less than body text, as the platforms' own text styles do.
      maxFontSizeMultiplier={typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}
