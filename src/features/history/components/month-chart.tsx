import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Text } from '@/components/text';
import { formatDate } from '@/lib/format-date';
import { blendColors } from '@/theme/color';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { buildAxis, type ChartMonth, describeChartMonth } from '../lib/chart';
import type { Metric } from '../lib/metrics';

export const AXIS_WIDTH = 44;
const BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;
/** The space that BarChart adds above `height`. */
const CHART_TOP_INSET = 10;
const MAX_LABEL_SCALE = 1.3;

interface MonthChartProps {
  months: ChartMonth[];
  metric: Metric;
  height: number;
  hasAxis?: boolean;
  selectedMonth?: string;
  onPressMonth(month: ChartMonth): void;
}

/** BarChart's own touch targets are unnamed and as small as the bar, so columns cover them. */
export function MonthChart({
  months,
  metric,
  height,
  hasAxis = false,
  selectedMonth,
  onPressMonth,
}: MonthChartProps) {
  const { colors, typography } = useTheme();
  const [width, setWidth] = useState(0);
  const axisWidth = hasAxis ? AXIS_WIDTH : 0;
  const barSpacing = (width - axisWidth) / months.length - BAR_WIDTH;
  const maxValue = Math.max(1, ...months.map(metric.getValue));
  const { step, sectionCount } = hasAxis
    ? buildAxis(maxValue)
    : { step: maxValue, sectionCount: 1 };
  // BarChart applies `initialSpacing` on two nested views, so its effect varies by layout engine.
  const leadingSpacer = { value: 0, barWidth: barSpacing / 4, spacing: barSpacing / 4 };

  function buildBar(month: ChartMonth) {
    const value = metric.getValue(month);
    const minValue = (step * sectionCount * MIN_BAR_HEIGHT) / height;
    const mutedColor = value > 0 ? blendColors(colors.primary, colors.card, 0.5) : colors.track;
    return {
      value: month.isLocked ? 0 : Math.max(value, minValue),
      frontColor: month.month === selectedMonth ? colors.primary : mutedColor,
    };
  }

  return (
    <View
      role="group"
      aria-label={metric.title}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.plot]}>
        {width > 0 && (
          <BarChart
            data={[leadingSpacer, ...months.map(buildBar)]}
            width={width - axisWidth}
            height={height}
            barWidth={BAR_WIDTH}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            spacing={barSpacing}
            initialSpacing={0}
            endSpacing={0}
            maxValue={step * sectionCount}
            stepValue={step}
            noOfSections={sectionCount}
            hideRules={!hasAxis}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={hasAxis ? colors.border : 'transparent'}
            yAxisThickness={0}
            hideYAxisText={!hasAxis}
            yAxisLabelWidth={axisWidth}
            yAxisTextStyle={[typography.chip, { color: colors.caption }]}
            formatYLabel={(label) => metric.formatTick(Number(label))}
            // The axis has a fixed width. The selected value appears above it in scalable text.
            allowFontScaling={false}
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={[styles.columns, { marginLeft: axisWidth }]}>
        {months.map((month) => (
          <PressableScale
            key={month.month}
            aria-label={describeChartMonth(month, metric)}
            onPress={() => onPressMonth(month)}
            style={styles.column}
          >
            <View style={[styles.barArea, { height: height + CHART_TOP_INSET }]}>
              {month.isLocked && (
                <View style={[styles.lock, { backgroundColor: colors.input }]}>
                  <Icon name="lock-closed" size={13} color="caption" />
                </View>
              )}
            </View>
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              {...(month.month === selectedMonth && { color: 'text', weight: 'semibold' })}
            >
              {formatDate(month.month, 'month')}
            </Text>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', pointerEvents: 'none' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  barArea: { justifyContent: 'flex-end' },
  lock: {
    width: BAR_WIDTH,
    height: BAR_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
