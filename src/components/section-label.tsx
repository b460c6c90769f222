import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Row } from './row';
import { Text } from './text';

interface SectionLabelProps {
  children: ReactNode;
  trailing?: ReactNode;
}

export function SectionLabel({ children, trailing }: SectionLabelProps) {
  return (
    <Row style={styles.row}>
      <Text variant="overline" role="heading" style={styles.label}>
        {children}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.sm }, label: { flex: 1 } });
