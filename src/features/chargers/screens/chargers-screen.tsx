export function ChargersScreen() {
  return null;
}
