import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/brand-mark';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';

const STEP_NUMBERS = [1, 2, 3];

interface StepLayoutProps extends PropsWithChildren {
  stepNumber: number;
  illustration: ReactNode;
  /** In a shorter window `illustration` would push the text out of view, so it is omitted. */
  minIllustratedHeight?: number;
  title: string;
  message: string;
  actions: ReactNode;
}

export function StepLayout({
  stepNumber,
  illustration,
  minIllustratedHeight = 700,
  title,
  message,
  actions,
  children,
}: StepLayoutProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Screen footer={actions}>
      <Row style={styles.header}>
        <BrandMark size={32} />
        <Text variant="cardTitle" weight="bold" style={styles.wordmark}>
          Evenside
        </Text>
        <Row
          accessible
          role="img"
          aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
          gap="xs"
        >
          {STEP_NUMBERS.map((number) => (
            <View key={number} style={[styles.dot, number === stepNumber && styles.activeDot]} />
          ))}
        </Row>
      </Row>
      {height / fontScale >= minIllustratedHeight && illustration}
      <View style={styles.texts}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="caption">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  header: { minHeight: sizes.control },
  wordmark: { flex: 1 },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  activeDot: { width: 20, backgroundColor: colors.primary },
  texts: { gap: spacing.sm, marginVertical: spacing.sm },
}));
