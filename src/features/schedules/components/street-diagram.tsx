import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { formatShortMoney } from '@/lib/format-number';
import { capitalizeFirst } from '@/lib/text';
import { useIsCompactWidth } from '@/lib/use-is-compact-width';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

import type { Side } from '../lib/schedule';

const SIDES: readonly Side[] = ['even', 'odd'];
const ROAD_HEIGHT = 26;

interface StreetDiagramProps {
  night: { side: Side; fine: number };
  ownSide: Side | null | undefined;
}

/** The street from above, with the open and the closed curb. */
export function StreetDiagram({ night, ownSide }: StreetDiagramProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [topCurb, bottomCurb] = SIDES.map((side) => (
    <Curb
      key={side}
      side={side}
      isOwnSide={side === ownSide}
      fine={side === night.side ? null : night.fine}
    />
  ));

  return (
    <View style={styles.diagram}>
      {topCurb}
      <View aria-hidden style={styles.road}>
        <Svg width="100%" height={ROAD_HEIGHT}>
          <Line
            x1={0}
            x2="100%"
            y1={ROAD_HEIGHT / 2}
            y2={ROAD_HEIGHT / 2}
            stroke={colors.onPrimary}
            strokeOpacity={0.85}
            strokeWidth={2}
            strokeDasharray="10 8"
          />
        </Svg>
      </View>
      {bottomCurb}
    </View>
  );
}

/** `fine` is null for an open curb. */
function Curb({ side, isOwnSide, fine }: { side: Side; isOwnSide: boolean; fine: number | null }) {
  const styles = useStyles();
  const carCount = useIsCompactWidth() ? 2 : 3;
  const tone = fine === null ? 'success' : 'danger';
  const { fill } = useTheme().tones[tone];
  const name = `${capitalizeFirst(side)} side${isOwnSide ? ' (yours)' : ''}`;
  const fineText = fine === null ? null : `${formatShortMoney(fine)} ticket`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${fineText ?? 'parking allowed'}`}
      style={[styles.curb, { backgroundColor: fill }]}
    >
      <Icon name={fineText ? 'close-circle' : 'checkmark-circle'} size={18} color={tone} />
      <Text variant="label" weight="semibold" color={tone} style={styles.curbName}>
        {name}
      </Text>
      {fineText ? (
        <Text variant="label" weight="semibold" color={tone}>
          {fineText}
        </Text>
      ) : (
        <Row gap="sm">
          {Array.from({ length: carCount }, (_, index) => (
            <Icon key={index} name="car-sport" size={22} color={tone} />
          ))}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  diagram: { borderRadius: radii.md, overflow: 'hidden' },
  road: { height: ROAD_HEIGHT, backgroundColor: isDark ? colors.track : colors.inputBorder },
  curb: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  curbName: { flex: 1 },
}));
