import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';

/** Returns a function that goes back, or to the tabs when no screen is beneath this one. */
export function useNavigateBack(): () => void {
  const navigation = useContext(NavigationContext);
  return () => {
    if (navigation?.canGoBack()) {
      navigation.goBack();
    } else {
      navigation?.reset({ routes: [{ name: 'Tabs' }] });
    }
  };
}
