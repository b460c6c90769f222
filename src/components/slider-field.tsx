import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { Row } from './row';
import { Text } from './text';

interface SliderFieldProps {
  label: string;
  /** The formatted value, such as "$2.50 / hr". */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange(value: number): void;
  onSlidingComplete?(value: number): void;
}

export function SliderField({ label, valueText, ...sliderProps }: SliderFieldProps) {
  const { colors, isDark } = useTheme();
  return (
    <View>
      <Row justify="space-between" isWrapping>
        <Text variant="small">{label}</Text>
        <Text variant="small" weight="semibold" color="accent">
          {valueText}
        </Text>
      </Row>
      <Slider
        {...sliderProps}
        // The native slider is not a `View`, so it does not translate the `aria-` props.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={sliderProps.minimumValue}
        aria-valuemax={sliderProps.maximumValue}
        aria-valuenow={sliderProps.value}
        aria-valuetext={valueText}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={isDark ? colors.onPrimary : colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, marginTop: -6, marginBottom: -10 },
});
