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
import { useRequestPosition } from '../hooks/use-request-position';

interface MapControlsProps {
  mapCenter: Point;
  onMoveCamera(center: Point): void;
}

export function MapControls({ mapCenter, onMoveCamera }: MapControlsProps) {
  const origins = useOrigins();
  const requestPosition = useRequestPosition();
  const [isReporting, setIsReporting] = useState(false);

  const ReportButton = useIsCompactWidth() ? IconButton : Button;

  async function recenter() {
    const center = (await requestPosition()) ?? origins[0]?.point;
    if (center) {
      onMoveCamera(center);
    }
  }

  return (
    <Row style={styles.row}>
      {origins.map(
        ({ kind, point, label }) =>
          (kind === 'home' || kind === 'work') && (
            <IconButton
              key={kind}
              icon={PLACE_ICONS[kind]}
              size={20}
              label={`Show ${label}`}
              variant="floating"
              onPress={() => onMoveCamera(point)}
            />
          ),
      )}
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
  report: { marginLeft: 'auto' },
});
