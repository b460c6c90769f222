export function PermitFormScreen() {
  return null;
}
