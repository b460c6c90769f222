import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { FilterChip } from './filter-chip';
import type { IconName } from './icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Wraps onto more lines. By default the chips scroll across the parent's 16 dp padding. */
  isWrapping?: boolean;
}

/** A single-choice group of chips. */
export function FilterChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isWrapping = false,
}: FilterChipsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const chipCenters = useRef(new Map<Value, number>());
  const { width } = useWindowDimensions();

  function selectOption(optionValue: Value) {
    onChange(optionValue);
    // Centering reveals a chip that the screen's edge cuts off, and its neighbors.
    const center = spacing.lg + (chipCenters.current.get(optionValue) ?? 0);
    scrollRef.current?.scrollTo({ x: Math.max(0, center - width / 2) });
  }

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapping && styles.wrapping]}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <FilterChip
          key={String(optionValue)}
          {...chipProps}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => selectOption(optionValue)}
          onLayout={({ nativeEvent: { layout } }) =>
            chipCenters.current.set(optionValue, layout.x + layout.width / 2)
          }
        />
      ))}
    </View>
  );

  return isWrapping ? (
    group
  ) : (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      // iOS ignores a tap on the status bar when two scroll views accept it.
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -3 },
  scrollContent: { paddingHorizontal: spacing.lg },
});
