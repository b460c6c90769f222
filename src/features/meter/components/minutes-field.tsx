import { FilterChips } from '@/components/filter-chips';
import { TextField } from '@/components/text-field';
import { formatDuration } from '@/lib/format-duration';

const PRESETS = [15, 30, 60, 120].map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutes),
}));

interface MinutesFieldProps {
  label: string;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

export function MinutesField({ label, ...fieldProps }: MinutesFieldProps) {
  const { value, onChangeText } = fieldProps;
  return (
    <>
      <TextField
        {...fieldProps}
        label={label}
        icon="timer-outline"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
      />
      <FilterChips
        label="Common times"
        options={PRESETS}
        value={value}
        onChange={onChangeText}
        isWrapping
      />
    </>
  );
}
