import * as Linking from 'expo-linking';

import { useToast } from './toast';

/** Returns a function that hands a URL to another app, and says so when none takes it. */
export function useOpenLink(): (url: string) => void {
  const showToast = useToast();
  return (url) => {
    Linking.openURL(url).catch(() =>
      showToast({ tone: 'warning', title: 'No app on this phone can open that link.' }),
    );
  };
}
