export function ChargerDetailScreen() {
  return null;
}
