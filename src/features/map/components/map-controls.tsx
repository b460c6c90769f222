import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { PLACE_ICONS } from '@/features/places/lib/place';
import { ReportSheet } from '@/features/reports/components/report-sheet';
import type { Point } from '@/lib/geometry';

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

  async function recenter() {
    const center = (await requestPosition()) ?? origins[0]?.point;
    if (center) {
      mapCenter: Point;
      onMoveCamera(center);
    }
  }

  return (
    <>
      <Row justify="flex-end" style={styles.row}>
        <IconButton
          icon="locate-outline"
          label="Center on my location"
          variant="floating"
          onPress={recenter}
        />
      </Row>
      <Row style={styles.row}>
        {origins.map(
          ({ kind, point, label }) =>
            (kind === 'home' || kind === 'work') && (
              <IconButton
                key={kind}
                icon={PLACE_ICONS[kind]}
                label={`Show ${label}`}
                variant="floating"
                onPress={() => onMoveCamera(point)}
              />
            ),
        )}
        <Button
          label="Report here"
          icon="megaphone-outline"
          variant="floating"
          onPress={() => setIsReporting(true)}
          style={styles.report}
        />
      </Row>
      <ReportSheet
        mapCenter={mapCenter}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  report: { marginLeft: 'auto', flexShrink: 1 },
});
