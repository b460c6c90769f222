import { useTimers } from '@/features/meter/hooks/use-timers';
import type { Point } from '@/lib/geometry';

export interface ParkedCar {
  sessionId: string;
  point: Point;
  name: string;
}

/** Returns the cars whose session has coordinates. */
export function useParkedCars(): ParkedCar[] {
  return useTimers().timers.flatMap(({ session: { id, lat, lng }, vehicle }) =>
    lat === null || lng === null
      ? []
      : { sessionId: id, point: { lat, lng }, name: vehicle?.nickname ?? 'Your car' },
  );
}
