import { useEffect, useState } from 'react';

import { useSession } from '@/api/use-session';
import { playConfirmHaptic } from '@/lib/haptics';
import { useBackHandler } from '@/lib/use-back-handler';
import type { StackScreenProps } from '@/navigation/routes';

import type { SentCode } from '../api/use-email-sign-in';
import { useProfile } from '../api/use-profile';
import { CodeStep } from '../components/code-step';
import { EmailStep } from '../components/email-step';
import { SignInLayout } from '../components/sign-in-layout';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const { token } = useSession();
  const { profile } = useProfile();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [lastEmail, setLastEmail] = useState(profile?.email ?? '');
  const showEmailStep = () => setSentCode(null);

  useEffect(() => {
    if (token === null) return;
    playConfirmHaptic();
    navigation.goBack();
  }, [token, navigation]);

  useBackHandler(sentCode !== null, showEmailStep);

  function showCodeStep(nextSentCode: SentCode) {
    setLastEmail(nextSentCode.email);
    setSentCode(nextSentCode);
  }

  return (
    <SignInLayout onBack={sentCode ? showEmailStep : navigation.goBack}>
      {sentCode ? (
        <CodeStep sentCode={sentCode} onCodeSent={showCodeStep} onChangeEmail={showEmailStep} />
      ) : (
        <EmailStep initialEmail={lastEmail} onCodeSent={showCodeStep} />
      )}
    </SignInLayout>
  );
}
