import { useNavigation } from '@react-navigation/native';

import { useAvailability } from '@/features/reports/api/use-availability';
import { useRecentReports } from '@/features/reports/api/use-recent-reports';
import { describeAvailability } from '@/features/reports/lib/availability';
import { REPORT_STATUSES } from '@/features/reports/lib/report';
import { formatRate } from '@/features/zones/lib/describe-zone';
import { getLegalZoneIds } from '@/features/zones/lib/get-curbs';
import { formatCount } from '@/lib/format-number';
import { containsPoint, type Point } from '@/lib/geometry';
import { joinDetails } from '@/lib/text';
import { palettes } from '@/theme/palettes';
import { useTheme } from '@/theme/use-theme';

import { IconMarker } from '../components/icon-marker';
import { LabelMarker } from '../components/label-marker';
import { summarizeAreas } from '../lib/summarize-areas';
import type { LayerMarker } from '../lib/viewport';
import type { MapContent } from './use-map-content';

/** More pins than this hide the curbs that they report on. */
const MAX_REPORT_PIN_COUNT = 6;

function listGarages(tiles: MapContent['tiles']) {
  return tiles
    .flatMap(({ groups }) => groups)
    .flatMap(({ profile, zones }) => (profile.kind === 'garage' ? zones : []));
}

export function useGarageMarkers({ tiles }: MapContent): LayerMarker[] {
  const navigation = useNavigation();
  const colors = useTheme().map;
  const { items, getAvailability } = useAvailability();
  // Availability lists the garages that have a count, also where no tile is loaded.
  const garages = new Map<string, { name: string; center: Point }>();
  for (const { zoneId, garageName, lat, lng } of items) {
    if (garageName !== null) {
      garages.set(zoneId, { name: garageName, center: { lat, lng } });
    }
  }
  listGarages(tiles).forEach((zone) => garages.set(zone.id, zone));

  return [...garages].map(([zoneId, { name, center }]) => {
    const availability = getAvailability(zoneId);
    const isUnknown = availability.state === 'unknown';
    const label = isUnknown ? 'Garage' : describeAvailability(availability).label;
    return {
      id: `garage/${zoneId}`,
      point: center,
      label: `${name}, ${label}`,
      isWide: true,
      zIndex: 2,
      content: (
        <LabelMarker
          label={label}
          badgeColor={isUnknown ? palettes.light.map.unknown : colors[availability.state]}
        />
      ),
      onPress: () => navigation.navigate('ZoneDetail', { zoneId }),
    };
  });
}

export function useReportMarkers({ viewport, curbs, tiles }: MapContent): LayerMarker[] {
  const navigation = useNavigation();
  const legalIds = getLegalZoneIds(curbs);
  const garages = listGarages(tiles);
  // A zone whose rules have not loaded may be closed, so it gets no pin.
  const isLegal = (zoneId: string | null) =>
    zoneId === null || legalIds.has(zoneId) || garages.some(({ id }) => id === zoneId);
  const reports = useRecentReports()
    .filter((report) => containsPoint(viewport.bounds, report) && isLegal(report.zoneId))
    .slice(0, MAX_REPORT_PIN_COUNT);

  return reports.map(({ id, zoneId, lat, lng, status }) => {
    const { label, icon, tone } = REPORT_STATUSES[status];
    return {
      id: `report/${id}`,
      point: { lat, lng },
      label: `Report: ${label}`,
      content: <IconMarker icon={icon} color={tone} isSmall />,
      onPress: zoneId ? () => navigation.navigate('ZoneDetail', { zoneId }) : undefined,
    };
  });
}

export function buildAreaMarkers(
  { curbs, viewport }: MapContent,
  onZoomIn: (point: Point) => void,
): LayerMarker[] {
  return summarizeAreas(curbs, viewport)
    .filter(({ point }) => containsPoint(viewport.bounds, point))
    .map(({ id, point, curbCount, ratePerHour }) => {
      const count = formatCount(curbCount, 'curb');
      const rate = ratePerHour === null ? null : formatRate(ratePerHour);
      return {
        id,
        point,
        label: joinDetails(count, rate && `Mostly ${rate}`, 'Zoom in'),
        isWide: true,
        content: rate ? <LabelMarker label={rate} detail={count} /> : <LabelMarker label={count} />,
        onPress: () => onZoomIn(point),
      };
    });
}
