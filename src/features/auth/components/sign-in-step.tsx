import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { Text } from '@/components/text';
import { spacing } from '@/theme/metrics';

interface SignInStepProps extends PropsWithChildren {
  title: string;
  subtitle: ReactNode;
}

export function SignInStep({ title, subtitle, children }: SignInStepProps) {
  return (
    <Animated.View entering={FadeInRight.duration(280)} style={styles.step}>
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
