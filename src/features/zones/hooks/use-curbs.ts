import { useMemo } from 'react';

import type { Bounds } from '@/lib/geometry';

import { useZoneTilesInBounds } from '../api/use-zone-tiles';
import { getCurbsInBounds } from '../lib/get-curbs';
import { useDeadlineContext } from './use-deadline-context';

/** Returns the curbs in `bounds`; none until the rules can tell which of them are closed. */
export function useCurbs(bounds: Bounds | null) {
  const tileState = useZoneTilesInBounds(bounds);
  const { tiles } = tileState;
  const context = useDeadlineContext();
  const curbs = useMemo(
    () => (bounds && context ? getCurbsInBounds(tiles, bounds, context) : []),
    [tiles, bounds, context],
  );
  return { ...tileState, curbs };
}
