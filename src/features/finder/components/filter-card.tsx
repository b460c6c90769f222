import { Card } from '@/components/card';
import { SliderField } from '@/components/slider-field';
import { formatRate } from '@/features/zones/lib/describe-zone';
import { formatDuration } from '@/lib/format-duration';
import { useDistanceFormatter } from '@/lib/use-distance-formatter';

import {
  DISTANCE_STEPS_METERS,
  type FinderFilters,
  MAX_RATE_PER_HOUR,
  STAY_STEPS_MINUTES,
} from '../lib/finder-filters';

const RATE_STEP = 0.25;

interface StepSliderProps<Value> {
  label: string;
  steps: readonly Value[];
  value: Value;
  valueText: string;
  onChange(value: Value): void;
}

/** A slider over unevenly spaced values, which gives the small ones more of the track. */
function StepSlider<Value>({ steps, value, onChange, ...props }: StepSliderProps<Value>) {
  return (
    <SliderField
      {...props}
      value={steps.indexOf(value)}
      minimumValue={0}
      maximumValue={steps.length - 1}
      step={1}
      onValueChange={(index) => {
        const nextValue = steps[Math.round(index)];
        if (nextValue !== undefined) {
          onChange(nextValue);
        }
      }}
    />
  );
}

interface FilterCardProps {
  filters: FinderFilters;
  onChange(changes: Partial<FinderFilters>): void;
}

export function FilterCard({ filters, onChange }: FilterCardProps) {
  const formatDistance = useDistanceFormatter();
  const { maxRatePerHour, maxDistanceMeters, minStayMinutes } = filters;
  return (
    <Card>
      <SliderField
        label="Max price"
        value={maxRatePerHour}
        valueText={formatRate(maxRatePerHour)}
        minimumValue={0}
        maximumValue={MAX_RATE_PER_HOUR}
        step={RATE_STEP}
        onValueChange={(value) => onChange({ maxRatePerHour: value })}
      />
      <StepSlider
        label="Max distance"
        steps={DISTANCE_STEPS_METERS}
        value={maxDistanceMeters}
        valueText={formatDistance(maxDistanceMeters)}
        onChange={(value) => onChange({ maxDistanceMeters: value })}
      />
      <StepSlider
        label="Stay at least"
        steps={STAY_STEPS_MINUTES}
        value={minStayMinutes}
        valueText={
          minStayMinutes === null ? 'No time limit' : formatDuration(minStayMinutes, 'long')
        }
        onChange={(value) => onChange({ minStayMinutes: value })}
      />
    </Card>
  );
}
