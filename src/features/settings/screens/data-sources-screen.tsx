export function DataSourcesScreen() {
  return null;
}
