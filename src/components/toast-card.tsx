import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

import type { Action } from './button';
import { IconTile } from './icon-tile';
import { InlineAction } from './inline-action';
import { Text } from './text';
import { toneIcons } from './tone-icons';

export interface ToastOptions {
  title: string;
  message?: string;
  tone?: 'success' | 'info' | 'warning' | 'danger';
  action?: Action;
}

interface ToastCardProps extends ToastOptions {
  durationMs: number;
  onDismiss(): void;
}

export function ToastCard({
  title,
  message,
  tone = 'success',
  action,
  durationMs,
  onDismiss,
}: ToastCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const entrance = useSharedValue(0);
  const remaining = useSharedValue(1);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -120 * (1 - entrance.get()) }],
  }));
  const countdownStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remaining.get() }] }));

  useEffect(() => {
    entrance.set(withTiming(1, { duration: 420, easing: Easing.out(Easing.cubic) }));
    remaining.set(withTiming(0, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, entrance, remaining]);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View role="alert" style={[styles.toast, entranceStyle]}>
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <Pressable
        role="button"
        accessibilityHint="Dismisses this message"
        onPress={onDismiss}
        style={styles.body}
      >
        <IconTile icon={toneIcons[tone]} tone={tone} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {!!message && (
            <Text variant="label" weight="regular" color="secondary">
              {message}
            </Text>
          )}
        </View>
      </Pressable>
      {action && <InlineAction label={action.label} onPress={runAction} />}
      <Animated.View
        style={[styles.countdown, { backgroundColor: colors[tone] }, countdownStyle]}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    paddingRight: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    backgroundColor: isDark ? colors.input : colors.card,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  stripe: { alignSelf: 'stretch', width: 4 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
  },
}));
