import { useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/components/use-announcement';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

const LABEL = 'Email';
const LABEL_TIMING = { duration: 220 };

interface EmailFieldProps extends Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing'> {
  value: string;
  error?: string;
}

/** An underlined field whose label rises once it has focus or text. */
export function EmailField({ error, ...inputProps }: EmailFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isLabelRaised = isFocused || inputProps.value !== '';
  const color = error ? 'danger' : isFocused ? 'accent' : 'caption';
  const labelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isLabelRaised ? -24 : 0, LABEL_TIMING) },
      { scale: withTiming(isLabelRaised ? 0.8 : 1, LABEL_TIMING) },
    ],
  }));
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Row gap="md" style={[styles.line, { borderBottomColor: colors[color] }]}>
        <Icon name="mail-outline" color={color} />
        <View style={styles.inputArea}>
          <Animated.View aria-hidden style={[styles.label, labelStyle]}>
            <Text color={color}>{LABEL}</Text>
          </Animated.View>
          <TextInput
            aria-label={LABEL}
            accessibilityHint={error}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={2}
            cursorColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
            {...inputProps}
          />
        </View>
      </Row>
      {!!error && (
        <View role="alert" aria-live="polite">
          <Text variant="caption" color="danger">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  field: { gap: spacing.sm, marginBottom: spacing.xs },
  line: { paddingTop: spacing.sm, borderBottomWidth: 1.5 },
  inputArea: { flex: 1, justifyContent: 'center' },
  label: { position: 'absolute', left: 0, transformOrigin: 'left', pointerEvents: 'none' },
  input: {
    minHeight: sizes.control,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The underline shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
