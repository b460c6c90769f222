import { useMemo } from 'react';

import type { Bounds } from '@/lib/geometry';

import { useZoneTiles } from '../api/use-zone-tiles';
import { getCurbsInBounds } from '../lib/get-curbs';
import { useDeadlineContext } from './use-deadline-context';

/** Returns the curbs of `tileKeys` in `bounds`; none until the rules can tell which of them are closed. */
export function useCurbs(tileKeys: readonly string[], bounds: Bounds) {
  const tileState = useZoneTiles(tileKeys);
  const { tiles } = tileState;
  const context = useDeadlineContext();
  const curbs = useMemo(
    () => (context ? getCurbsInBounds(tiles, bounds, context) : []),
    [tiles, bounds, context],
  );
  return { ...tileState, curbs };
}
