export function DisclaimerScreen() {
  return null;
}
