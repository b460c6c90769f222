import { useCallback } from 'react';

import { useAvailability } from '@/features/reports/api/use-availability';
import type { MapLine } from '@/services/map';
import { useTheme } from '@/theme/use-theme';

import { buildCurbLine } from '../lib/build-curb-line';
import type { Curb } from '../lib/get-curbs';

/** Returns a function that styles a curb by availability. A closure overrides availability. */
export function useBuildCurbLine(metersPerDp: number): (curb: Curb) => MapLine {
  const colors = useTheme().map;
  const { getAvailability } = useAvailability();
  return useCallback(
    ({ zone, isClosed }) =>
      buildCurbLine(
        zone,
        isClosed ? 'closed' : getAvailability(zone.id).state,
        metersPerDp,
        colors,
      ),
    [getAvailability, metersPerDp, colors],
  );
}
