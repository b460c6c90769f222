import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, useInputBoxStyles } from '@/components/field';
import { Text } from '@/components/text';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { CODE_LENGTH, extractCode } from '../lib/extract-code';

const LABEL = '6-digit code';

interface CodeFieldProps {
  code: string;
  error?: string;
  onChangeCode(code: string): void;
}

/** One cell for each digit, beneath a single input, so that paste and autofill work as usual. */
export function CodeField({ code, error, onChangeCode }: CodeFieldProps) {
  const boxStyles = useInputBoxStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  return (
    <Field label={LABEL} error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.cell,
                !!error && boxStyles.invalid,
                index === activeIndex && boxStyles.focused,
              ]}
            >
              <Text variant="title" weight="semibold" isTabular maxFontSizeMultiplier={1.3}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          accessibilityHint={error}
          value={code}
          onChangeText={(text) => onChangeCode(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm - 2 },
  cell: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: 0 },
  // iOS sends no touches to a view with an opacity of 0.01 or less. The small font keeps the text
  // left of any tap, so that the cursor lands at its end.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
