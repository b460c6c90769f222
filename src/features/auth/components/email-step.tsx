import { useFormik } from 'formik';
import Joi from 'joi';

import { ApiError, getErrorMessage } from '@/api/api-error';
import { useSession } from '@/api/use-session';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/text-field';
import { createFormValidator, getFieldProps } from '@/lib/form-validation';

import { type SentCode, useRequestCode } from '../api/use-email-sign-in';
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
  const isRateLimited = error instanceof ApiError && error.status === 429;

  return (
    <SignInStep
      title={isExpired ? 'Sign in again' : 'Sign in'}
      subtitle={
        isExpired
          ? 'Your session ended. Everything you entered is still here.'
          : 'New or returning, we’ll email you a code. No password needed.'
      }
    >
      <TextField
        label="Email"
        icon="mail-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => !isPending && form.handleSubmit()}
        {...getFieldProps(form, 'email')}
        // An error on blur would move the provider buttons in the middle of a press.
        onBlur={undefined}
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
