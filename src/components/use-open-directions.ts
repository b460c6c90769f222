import type { Point } from '@/lib/geometry';
import { openDirections, type TravelMode } from '@/lib/open-directions';

import { useToast } from './toast';

/** Returns a function that opens the system maps app, and shows a toast if that fails. */
export function useOpenDirections(): (destination: Point, mode: TravelMode) => void {
  const showToast = useToast();
  return (destination, mode) => {
    openDirections(destination, mode).catch(() =>
      showToast({ tone: 'danger', title: 'Couldn’t open a maps app' }),
    );
  };
}
