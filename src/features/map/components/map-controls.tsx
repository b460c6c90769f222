import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { PLACE_ICONS } from '@/features/places/lib/place';
import { ReportSheet } from '@/features/reports/components/report-sheet';
import type { Point } from '@/lib/geometry';
import { useIsCompactWidth } from '@/lib/use-is-compact-width';

import { useOrigins } from '../hooks/use-origin';
import { useParkedCars } from '../hooks/use-parked-cars';
import { useRequestPosition } from '../hooks/use-request-position';

interface MapControlsProps {
  mapCenter: Point;
  onMoveCamera(center: Point): void;
}

export function MapControls({ mapCenter, onMoveCamera }: MapControlsProps) {
  const origins = useOrigins();
  const requestPosition = useRequestPosition();
  const [isReporting, setIsReporting] = useState(false);

  const [car] = useParkedCars();
  const shortcuts = [
    ...origins.flatMap(({ kind, label, point }) =>
      kind === 'home' || kind === 'work' ? { icon: PLACE_ICONS[kind], label, point } : [],
    ),
    ...(car ? [{ icon: 'car' as const, label: 'my car', point: car.point }] : []),
  ];
  const hasRoomForLabel = shortcuts.length <= (useIsCompactWidth() ? 1 : 2);
  const ReportButton = hasRoomForLabel ? Button : IconButton;

  async function recenter() {
    const center = (await requestPosition()) ?? origins[0]?.point;
    if (center) {
      onMoveCamera(center);
    }
  }

  return (
    <Row style={styles.row}>
      {shortcuts.map(({ icon, label, point }) => (
        <IconButton
          key={icon}
          icon={icon}
          size={20}
          label={`Show ${label}`}
          variant="floating"
          onPress={() => onMoveCamera(point)}
        />
      ))}
      <ReportButton
        label="Report here"
        icon="megaphone-outline"
        variant="floating"
        onPress={() => setIsReporting(true)}
        style={styles.report}
      />
      <IconButton
        icon="locate-outline"
        label="Center on my location"
        variant="floating"
        onPress={recenter}
      />
      <ReportSheet
        mapCenter={mapCenter}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  report: { marginLeft: 'auto', flexShrink: 1 },
});
