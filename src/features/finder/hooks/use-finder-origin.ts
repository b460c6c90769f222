import { useState } from 'react';

import { type OriginKind, useOrigins } from '@/features/map/hooks/use-origin';
import type { Point } from '@/lib/geometry';

export interface FinderOrigin {
  kind: OriginKind | 'address';
  point: Point;
  label: string;
}

/** The chosen origin, or the preferred one while the chosen kind has no point. */
export function useFinderOrigin() {
  const origins = useOrigins();
  const [chosenKind, chooseKind] = useState<FinderOrigin['kind'] | null>(null);
  const [address, setAddress] = useState<FinderOrigin | null>(null);
  const availableOrigins = address ? [...origins, address] : origins;

  function chooseAddress({ label, lat, lng }: Point & { label: string }) {
    setAddress({ kind: 'address', point: { lat, lng }, label });
    chooseKind('address');
  }

  return {
    origin: availableOrigins.find(({ kind }) => kind === chosenKind) ?? origins[0],
    hasOrigin: (kind: OriginKind) => origins.some((origin) => origin.kind === kind),
    chooseKind,
    chooseAddress,
  };
}
