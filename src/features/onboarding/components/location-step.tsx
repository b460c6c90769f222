import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { useServices } from '@/services/services';

import { StepLayout } from './step-layout';
import { StreetIllustration } from './street-illustration';

export function LocationStep({ onContinue }: { onContinue(): void }) {
  const { location } = useServices();
  const [isRequesting, setIsRequesting] = useState(false);
  // Apple's guidelines allow one button before a system prompt, which has its own refusal.
  const isSinglePrompt = Platform.OS === 'ios';

  async function requestLocation() {
    setIsRequesting(true);
    // The map works without a position, so a failed request does not block onboarding.
    await Promise.allSettled([location.requestPermission()]);
    onContinue();
  }

  return (
    <StepLayout
      stepNumber={2}
      illustration={<StreetIllustration hasLocationDot />}
      minIllustratedHeight={620}
      title="See the rules right where you are."
      message="Evenside uses your location only while the app is open. Without it, the map starts at your home, your work or the city center."
      actions={
        <>
          <Button
            label={isSinglePrompt ? 'Continue' : 'Use my location'}
            icon="navigate"
            isLoading={isRequesting}
            onPress={requestLocation}
          />
          {!isSinglePrompt && <Button label="Not now" variant="text" onPress={onContinue} />}
        </>
      }
    />
  );
}
