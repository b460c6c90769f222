import { View } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { formatShortTime } from '@/lib/format-time';
import { createStyles } from '@/theme/create-styles';
import type { Theme } from '@/theme/themes';
import { useTheme } from '@/theme/use-theme';

import type { TimelineKind, TimelineSegment } from '../lib/build-timeline';

const LABELS: Record<TimelineKind, string> = {
  tow: 'Tow-away',
  sweeping: 'Sweeping',
  closed: 'No parking',
  unknown: 'Check signs',
  meter: 'Meter',
  limit: 'Time limit',
  free: 'Free',
};

function getColor(kind: TimelineKind, { colors, map }: Theme): string {
  const colorsByKind: Record<TimelineKind, string> = {
    tow: map.full,
    sweeping: map.full,
    closed: map.full,
    unknown: map.unknown,
    meter: colors.primary,
    limit: map.limited,
    free: map.open,
  };
  return colorsByKind[kind];
}

interface DeadlineTimelineProps {
  segments: TimelineSegment[];
  timeZone: string;
}

/** The next 12 hours as a bar, with a key that wraps, since a short segment has no room for a label. */
export function DeadlineTimeline({ segments, timeZone }: DeadlineTimelineProps) {
  const styles = useStyles();
  const theme = useTheme();

  function getLabel({ kind, startsAt }: TimelineSegment, index: number): string {
    if (segments.length === 1) {
      return `${LABELS[kind]} for the next 12 hours`;
    }
    return `${LABELS[kind]} ${index === 0 ? 'now' : formatShortTime(startsAt, timeZone)}`;
  }

  return (
    <View role="group" aria-label="The next 12 hours" style={styles.timeline}>
      <View style={styles.bar}>
        {segments.map(({ kind, startsAt, endsAt }) => (
          <View
            key={startsAt}
            style={[
              styles.segment,
              { flex: endsAt - startsAt, backgroundColor: getColor(kind, theme) },
            ]}
          />
        ))}
      </View>
      <Row isWrapping style={styles.key}>
        {segments.map((segment, index) => (
          <Row key={segment.startsAt} gap="xs">
            <View style={[styles.dot, { backgroundColor: getColor(segment.kind, theme) }]} />
            <Text variant="caption">{getLabel(segment, index)}</Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  timeline: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { minWidth: 4 },
  key: { columnGap: spacing.md, rowGap: 2 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
}));
