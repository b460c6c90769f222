import { useState } from 'react';
import { View } from 'react-native';

import { ApiError, getErrorMessage } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Text } from '@/components/text';

import { type SentCode, useRequestCode, useVerifyCode } from '../api/use-email-sign-in';
import { CODE_LENGTH } from '../lib/extract-code';
import { CodeField } from './code-field';
import { ResendButton } from './resend-button';
import { SignInStep } from './sign-in-step';

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent(sentCode: SentCode): void;
  onChangeEmail(): void;
}

export function CodeStep({ sentCode, onCodeSent, onChangeEmail }: CodeStepProps) {
  const { email, resendAt } = sentCode;
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const verification = useVerifyCode(email);
  const resend = useRequestCode();

  function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) return setCodeError('Enter all 6 digits.');
    resend.reset();
    verification.mutate(submittedCode, {
      onError(error) {
        setCodeError(getErrorMessage(error));
        // After a network failure the same code is still worth sending.
        if (error instanceof ApiError && error.isPermanent) setCode('');
      },
    });
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  function resendCode() {
    changeCode('');
    setCodeError(undefined);
    resend.mutate(email, { onSuccess: onCodeSent });
  }

  const subtitle = (
    <>
      Enter the code we sent to{'\n'}
      <Text variant="label" weight="semibold">
        {email}
      </Text>
    </>
  );

  return (
    <SignInStep title="Check your email" subtitle={subtitle}>
      <CodeField code={code} error={codeError} onChangeCode={changeCode} />
      {resend.error && <Banner tone="danger" message={getErrorMessage(resend.error)} />}
      {resend.isSuccess && <Banner tone="success" message="New code sent. Use the newest email." />}
      <Button label="Sign in" isLoading={verification.isPending} onPress={() => submitCode(code)} />
      <View>
        {/* The key restarts the countdown from the current time. */}
        <ResendButton
          key={resendAt}
          resendAt={resendAt}
          isLoading={resend.isPending}
          onPress={resendCode}
        />
        <Button label="Use a different email" variant="text" isCompact onPress={onChangeEmail} />
      </View>
    </SignInStep>
  );
}
