import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconTile } from '@/components/icon-tile';
import { InlineAction } from '@/components/inline-action';
import { ItemLayout } from '@/components/item-layout';
import { Text } from '@/components/text';
import { PinPicker } from '@/features/map/components/pin-picker';
import { formatZoneLocation } from '@/features/zones/lib/describe-zone';
import { useIsCompactWidth } from '@/lib/use-is-compact-width';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

import type { ReportLocation } from '../hooks/use-report-location';

const PIN_PICKER_HEIGHT = 180;

function describeLocation({ point, permission, zone, isLoading, hasZoneData }: ReportLocation) {
  if (!point) {
    const cause = permission === 'granted' ? 'We can’t find you yet.' : 'Location is off.';
    return { title: 'Place the pin', detail: `${cause} Tap the block you’re on.` };
  }
  if (zone) return { title: zone.name, detail: formatZoneLocation(zone) };
  if (isLoading) return { title: 'Finding your block…', detail: 'This takes a moment.' };
  return hasZoneData
    ? { title: 'No parking block here', detail: 'Your report will show as an approximate pin.' }
    : { title: 'This location', detail: 'We’ll match the block when your report posts.' };
}

interface ReportLocationCardProps {
  location: ReportLocation;
  /** True after a submission without a position. */
  hasError: boolean;
}

export function ReportLocationCard({ location, hasError }: ReportLocationCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactWidth();
  const mapGesture = useMemo(() => Gesture.Native().disallowInterruption(true), []);
  const { zone, alternativeZone, pinPoint } = location;
  const { title, detail } = describeLocation(location);
  const lines = zone?.curbLine
    ? [{ id: zone.id, points: zone.curbLine, color: colors.primary, width: 5 }]
    : [];

  return (
    <View style={styles.container}>
      {pinPoint && (
        // A drag on the map must not scroll or dismiss the sheet around it.
        <GestureDetector gesture={mapGesture}>
          <View collapsable={false}>
            <PinPicker
              point={pinPoint}
              onChange={location.movePin}
              lines={lines}
              height={PIN_PICKER_HEIGHT}
            />
          </View>
        </GestureDetector>
      )}
      <ItemLayout
        leading={!isCompact && <IconTile icon="location" tone={hasError ? 'danger' : 'accent'} />}
        trailing={
          alternativeZone && (
            <InlineAction
              label={zone?.kind === 'garage' ? 'On the street' : 'Other side'}
              onPress={() => location.selectZone(alternativeZone.id)}
            />
          )
        }
        style={[styles.card, hasError && styles.invalidCard]}
      >
        <View role={hasError ? 'alert' : 'status'}>
          <Text variant="bodyStrong" color={hasError ? 'danger' : 'text'}>
            {title}
          </Text>
          <Text variant="caption">{detail}</Text>
        </View>
      </ItemLayout>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm },
  card: {
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  invalidCard: { borderColor: colors.danger },
}));
