import { type ReactNode, type Ref, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';

import { countCharacters } from '@/lib/text';
import { useServices } from '@/services/services';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

import { Field, type FieldProps, useInputBoxStyles } from './field';
import { Icon, type IconName } from './icon';
import { IsInSheetContext } from './sheet-context';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  /** Shows a counter. Text past the limit is kept, so validation must reject it. */
  characterLimit?: number;
  mask?: Mask;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  icon,
  prefix,
  trailing,
  characterLimit,
  mask,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    characterLimit === undefined
      ? undefined
      : { count: countCharacters(inputProps.value), limit: characterLimit };

  return (
    <Field label={label} error={error} hint={hint} counter={counter} style={style}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        {icon && <Icon name={icon} color="caption" />}
        {!!prefix && <Text color="caption">{prefix}</Text>}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.caption}
          cursorColor={colors.accent}
          // iOS keeps a multiline input above the keyboard only when the input does not scroll itself.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          onChangeText={(text) => onChangeText(mask ? formatWithMask({ text, mask }).masked : text)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
