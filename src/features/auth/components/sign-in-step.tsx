import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/text';
import { spacing } from '@/theme/metrics';

// A CSS animation, because an `entering` animation starts hidden and so defeats `autoFocus`.
const animations = css.create({
  slideIn: {
    animationName: {
      from: { opacity: 0, transform: [{ translateX: spacing.xl }] },
      to: { opacity: 1, transform: [{ translateX: 0 }] },
    },
    animationDuration: 280,
  },
});

interface SignInStepProps extends PropsWithChildren {
  title: string;
  subtitle: ReactNode;
}

export function SignInStep({ title, subtitle, children }: SignInStepProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[styles.step, !isMotionReduced && animations.slideIn]}>
      <View style={styles.heading}>
        <Text variant="title" weight="semibold" align="center" role="heading">
          {title}
        </Text>
        <Text variant="label" weight="regular" color="caption" align="center">
          {subtitle}
        </Text>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ step: { gap: spacing.lg }, heading: { gap: spacing.xs } });
