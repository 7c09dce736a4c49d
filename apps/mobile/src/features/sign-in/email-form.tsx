import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createResolver } from '@/components/ui/create-resolver';
import { ApiError } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-field';
import { goBack } from '@/components/ui/header';
import { SignInError } from './sign-in-error';
import { SignInFrame } from './sign-in-frame';
import { useSendSignInLink } from './use-sign-in';

// Looser than the server's rule, which also accepts internationalized addresses.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function EmailForm({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}): ReactNode {
  const { t } = useTranslation('signIn');
  const sendLink = useSendSignInLink();
  const schema = v.object({
    email: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.regex(EMAIL_PATTERN, t('email.invalid'))),
  });
  const { control, handleSubmit, setError } = useForm({
    resolver: createResolver(schema),
    defaultValues: { email: initialEmail },
  });

  const submit = handleSubmit(({ email }) =>
    sendLink.mutate(email, {
      onSuccess: () => onSent(email),
      onError: (error) => {
        if (!(error instanceof ApiError) || error.status !== 422) return;
        sendLink.reset();
        setError('email', { message: t('email.invalid') });
      },
    }),
  );

  return (
    <SignInFrame
      title={t('email.title')}
      message={t('email.message')}
      onBack={goBack}
      footer={<Button label={t('email.submit')} isBusy={sendLink.isPending} onPress={() => submit()} />}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxLength={254}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <SignInError error={sendLink.error} onRetry={() => submit()} />
    </SignInFrame>
  );
}
