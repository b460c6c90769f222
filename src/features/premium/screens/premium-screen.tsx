export function PremiumScreen() {
  return null;
}
