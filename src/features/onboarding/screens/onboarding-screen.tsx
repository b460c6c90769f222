import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useDevicePreferences } from '@/lib/device-preferences';
import { useBackHandler } from '@/lib/use-back-handler';

import { AccountStep } from '../components/account-step';
import { LocationStep } from '../components/location-step';
import { WelcomeStep } from '../components/welcome-step';

export function OnboardingScreen() {
  const navigation = useNavigation();
  const { updatePreferences } = useDevicePreferences();
  const [stepIndex, setStepIndex] = useState(0);

  useBackHandler(stepIndex > 0, () => setStepIndex(stepIndex - 1));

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
