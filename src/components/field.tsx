import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity } from '@/theme/color';
import { createStyles } from '@/theme/create-styles';

import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends PropsWithChildren<FieldProps> {
  counter?: { count: number; limit: number };
}

/** The label, hint and inline error around any form control. */
export function Field({ label, error, hint, counter, style, children }: FieldLayoutProps) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <Row>
        <Text variant="label" color="secondary" style={styles.text}>
          {label}
        </Text>
        {counter && (
          <Text
            variant="caption"
            isTabular
            color={counter.count > counter.limit ? 'danger' : 'caption'}
          >
            {counter.count}/{counter.limit}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="caption" color="danger" style={styles.text}>
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, text: { flex: 1 } });

/** The filled box of a text, date or time field. */
export const useInputBoxStyles = createStyles(({ colors, isDark, radii, sizes, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: isDark ? colors.input : colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 3px ${applyOpacity(colors.primary, 0.3)}`,
  },
  invalid: { borderColor: colors.danger },
}));
