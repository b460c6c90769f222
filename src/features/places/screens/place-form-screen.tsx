export function PlaceFormScreen() {
  return null;
}
