export function AlertDetailScreen() {
  return null;
}
