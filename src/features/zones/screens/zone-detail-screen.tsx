export function ZoneDetailScreen() {
  return null;
}
