import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/lib/use-is-large-text';
import { spacing } from '@/theme/metrics';

import { Row } from './row';

interface ItemLayoutProps extends PropsWithChildren {
  /** A decorative icon or thumbnail. */
  leading?: ReactNode;
  /** Short values, such as a price above a distance. */
  trailing?: ReactNode;
  align?: 'center' | 'flex-start';
  style?: StyleProp<ViewStyle>;
}

/** Three columns. With large text, `leading` is omitted and `trailing` moves below `children`. */
export function ItemLayout({ leading, trailing, align, style, children }: ItemLayoutProps) {
  if (useIsLargeText()) {
    return (
      <View style={[styles.stack, style]}>
        <View>{children}</View>
        {!!trailing && (
          <Row isWrapping justify="space-between">
            {trailing}
          </Row>
        )}
      </View>
    );
  }
  return (
    <Row gap="md" align={align} style={style}>
      {leading}
      <View style={styles.content}>{children}</View>
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  content: { flex: 1, gap: 1 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '45%' },
});
