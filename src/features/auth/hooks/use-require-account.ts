import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

import { useBackend } from '@/api/backend-context';

/**
 * Returns a function that resolves with true once the user is signed in, and with false if they
 * decline. Sign in opens above the calling screen, which stays mounted with its draft.
 */
export function useRequireAccount(): () => Promise<boolean> {
  const { session } = useBackend();
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) throw new Error('useRequireAccount must be called inside NavigationContainer');

  return useCallback(async () => {
    const hasToken = () => session.getState().token !== null;
    if (hasToken()) return true;
    navigation.navigate('SignIn');
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('state', () => {
        if (navigation.getRootState()?.routes.some(({ name }) => name === 'SignIn')) return;
        unsubscribe();
        resolve(hasToken());
      });
    });
  }, [navigation, session]);
}
