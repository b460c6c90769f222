import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/lib/use-is-large-text';
import { createStyles } from '@/theme/create-styles';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { InlineAction } from './inline-action';
import { Text } from './text';
import { toneIcons } from './tone-icons';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, title, tone = 'info', icon, action, style }: BannerProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  // A gray tint is indistinguishable from the light background.
  const { fill, border } =
    tone === 'neutral' ? { fill: colors.card, border: colors.border } : tones[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);
  const actionButton = action && (
    <InlineAction {...action} color={tone === 'neutral' ? 'accent' : tone} />
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill, borderColor: border }, style]}
    >
      <Icon name={icon ?? toneIcons[tone]} size={18} color={tone} />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="label" weight="semibold">
            {title}
          </Text>
        )}
        <Text variant="label" color="secondary" weight={title ? 'regular' : 'medium'}>
          {message}
        </Text>
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  texts: { flex: 1, alignItems: 'flex-start', paddingVertical: 10 },
}));
