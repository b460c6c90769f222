export function VehicleFormScreen() {
  return null;
}
