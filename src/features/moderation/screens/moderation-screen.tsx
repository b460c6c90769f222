export function ModerationScreen() {
  return null;
}
