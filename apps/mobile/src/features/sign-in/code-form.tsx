import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { fonts } from '@/theme';
import { getSignInErrorCode, isCodeRefused, SignInError } from './sign-in-error';
import { SignInFrame } from './sign-in-frame';
import { useSendSignInLink, useVerifyCode } from './use-sign-in';

const CODE_LENGTH = 6;

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation('signIn');
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const verifyCode = useVerifyCode();
  const sendLink = useSendSignInLink();
  useHardwareBack(true, onBack);

  function submitCode(): void {
    setIsIncomplete(code.length < CODE_LENGTH);
    if (code.length === CODE_LENGTH) verifyCode.mutate({ email, code });
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verifyCode.isPending) return;
    setCode(digits);
    setIsIncomplete(false);
    if (digits.length === CODE_LENGTH) verifyCode.mutate({ email, code: digits });
    else verifyCode.reset();
  }

  function resendLink(): void {
    sendLink.mutate(email, {
      onSuccess: () => {
        setCode('');
        verifyCode.reset();
        showToast({ message: t('code.resent') });
      },
    });
  }

  const refusal =
    verifyCode.error && isCodeRefused(verifyCode.error)
      ? t(`errors.${getSignInErrorCode(verifyCode.error)}`)
      : undefined;

  return (
    <SignInFrame
      title={t('code.title')}
      message={t('code.message', { email })}
      onBack={onBack}
      footer={<Button label={t('code.submit')} isBusy={verifyCode.isPending} onPress={submitCode} />}
    >
      <TextField
        label={t('code.label')}
        hint={t('code.hint')}
        error={isIncomplete ? t('code.incomplete') : refusal}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{
          fontFamily: fonts.mono,
          fontSize: 26,
          letterSpacing: 10,
          minHeight: 60,
          textAlign: 'center',
        }}
      />
      {refusal === undefined && <SignInError error={verifyCode.error} onRetry={submitCode} />}
      <SignInError error={sendLink.error} onRetry={resendLink} />
      <Button
        label={t('code.resend')}
        variant={refusal === undefined ? 'outline' : 'tinted'}
        size="small"
        isBusy={sendLink.isPending}
        onPress={resendLink}
      />
    </SignInFrame>
  );
}
