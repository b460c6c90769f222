import { useFormik } from 'formik';
import Joi from 'joi';

import { ApiError, getErrorMessage } from '@/api/api-error';
import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { createFormValidator, getFieldProps } from '@/lib/form-validation';

import { type SentCode, useRequestCode } from '../api/use-email-sign-in';
import { EmailField } from './email-field';
import { ProviderButtons } from './provider-buttons';
import { SignInStep } from './sign-in-step';

const validateEmailForm = createFormValidator<{ email: string }>(
  Joi.object({
    email: Joi.string()
      .trim()
      .email({ tlds: { allow: false } })
      .messages({
        'string.empty': 'Enter your email address.',
        'string.email': 'Enter an email address like name@example.com.',
      }),
  }),
);

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(sentCode: SentCode): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { isExpired } = useSession();
  const { mutate: requestCode, isPending, error, variables: requestedEmail } = useRequestCode();
  const form = useFormik({
    initialValues: { email: initialEmail },
    validate: validateEmailForm,
    onSubmit: ({ email }) => requestCode(email.trim(), { onSuccess: onCodeSent }),
  });
  const { value, error: emailError, onChangeText } = getFieldProps(form, 'email');
  const isRateLimited = error instanceof ApiError && error.status === 429;

  return (
    <SignInStep
      title={isExpired ? 'Sign in again' : 'Sign in'}
      subtitle={
        isExpired
          ? 'Your session ended. Sign in to pick up right where you left off.'
          : 'No password needed. If you’re new here, this creates your account.'
      }
    >
      <EmailField
        value={value}
        error={emailError}
        onChangeText={onChangeText}
        onSubmitEditing={() => !isPending && form.handleSubmit()}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button label="Email me a code" isLoading={isPending} onPress={form.handleSubmit} />
      {isRateLimited && requestedEmail && (
        <Button
          label="I already have a code"
          variant="tonal"
          onPress={() => onCodeSent({ email: requestedEmail, resendAt: 0 })}
        />
      )}
      <ProviderButtons />
    </SignInStep>
  );
}
