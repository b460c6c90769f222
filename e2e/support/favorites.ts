import { listItems } from './api';

export async function listFavoriteLabels(email: string): Promise<string[]> {
  const favorites: { label: string }[] = await listItems('/favorites', email);
  return favorites.map(({ label }) => label).sort();
}
