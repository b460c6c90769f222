import { useToast } from '@/components/toast';
import { useErrorToast } from '@/components/use-error-toast';

import {
  type Favorite,
  getFavoriteName,
  toFavoriteInput,
  useFavorites,
} from '../api/use-favorites';

/** Returns a function that removes a favorite and offers Undo. */
export function useRemoveFavorite() {
  const { create, remove } = useFavorites();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const showError = (error: unknown) => showErrorToast('Your change wasn’t saved', error);

  return async function removeFavorite(favorite: Favorite) {
    try {
      await remove(favorite.id);
      showToast({
        title: 'Removed from favorites',
        message: getFavoriteName(favorite),
        tone: 'info',
        action: {
          label: 'Undo',
          onPress: () => void create(toFavoriteInput(favorite)).catch(showError),
        },
      });
    } catch (error) {
      showError(error);
    }
  };
}
