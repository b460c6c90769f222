import type { Permit } from '@/features/vehicles/api/use-permits';
import type { Vehicle } from '@/features/vehicles/api/use-vehicles';
import { isStreetPermit } from '@/features/vehicles/lib/permit';

import type { ParkingPermit } from './apply-permits';
import { getPermitExpiry } from './get-permit-expiry';

/** Converts the permits that can lift a curb rule to the form that `getParkingDeadline` takes. */
export function buildParkingPermits(
  permits: readonly Permit[],
  vehicles: readonly Vehicle[],
  timeZone: string,
): ParkingPermit[] {
  return permits.filter(isStreetPermit).map((permit) => ({
    zoneCode: permit.zoneCode,
    expiresAt: getPermitExpiry(permit.expiresOn, timeZone),
    vehicleName: vehicles.find(({ id }) => id === permit.vehicleId)?.nickname,
  }));
}
