export function FinderScreen() {
  return null;
}
