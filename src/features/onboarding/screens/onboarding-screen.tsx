import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useDevicePreferences } from '@/lib/device-preferences';

import { AccountStep } from '../components/account-step';
import { LocationStep } from '../components/location-step';
import { WelcomeStep } from '../components/welcome-step';

export function OnboardingScreen() {
  const navigation = useNavigation();
  const { updatePreferences } = useDevicePreferences();
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function finishOnboarding(routeNames: ('Tabs' | 'SignIn')[]) {
    updatePreferences({ hasSeenOnboarding: true });
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  }

  if (stepIndex === 0) return <WelcomeStep onContinue={() => setStepIndex(1)} />;
  if (stepIndex === 1) return <LocationStep onContinue={() => setStepIndex(2)} />;
  return (
    <AccountStep
      onSignIn={() => finishOnboarding(['Tabs', 'SignIn'])}
      onSkip={() => finishOnboarding(['Tabs'])}
    />
  );
}
