import { View } from 'react-native';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import type { CurbState } from '@/features/zones/lib/build-curb-line';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

const LABELS: Record<'parking' | 'heatmap', [CurbState, string][]> = {
  parking: [
    ['open', 'Open'],
    ['limited', 'Limited'],
    ['full', 'Full'],
    ['unknown', 'Unknown'],
    ['closed', 'Closed'],
  ],
  heatmap: [
    ['open', 'Open'],
    ['limited', 'Limited'],
    ['full', 'Busy'],
  ],
};

export function MapLegend({ layer }: { layer: keyof typeof LABELS }) {
  const styles = useStyles();
  const { map } = useTheme();
  const textProps = {
    variant: 'chip',
    weight: 'regular',
    color: 'caption',
    maxFontSizeMultiplier: 1.3,
  } as const;

  function renderSwatch(state: CurbState) {
    const color = { backgroundColor: map[state] };
    if (state === 'closed') {
      return (
        <View style={styles.dots}>
          {[0, 1, 2].map((index) => (
            <View key={index} style={[styles.dot, color]} />
          ))}
        </View>
      );
    }
    return <View style={[layer === 'heatmap' ? styles.disc : styles.line, color]} />;
  }

  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      {LABELS[layer].map(([state, label]) => (
        <Row key={state} style={styles.entry}>
          {renderSwatch(state)}
          <Text {...textProps}>{label}</Text>
        </Row>
      ))}
      {layer === 'heatmap' && <Text {...textProps}>Blank: no reports</Text>}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  entry: { gap: 3 },
  line: { width: 9, height: 4, borderRadius: radii.pill },
  disc: { width: 11, height: 11, borderRadius: radii.pill },
  dots: { flexDirection: 'row', gap: 1.5 },
  dot: { width: 2.5, height: 2.5, borderRadius: radii.pill },
}));
