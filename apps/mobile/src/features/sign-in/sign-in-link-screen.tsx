import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';
import { useAuthStore } from '@/features/auth/auth-store';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { getSignInErrorCode, isCodeRefused, SignInError } from './sign-in-error';
import { useSendSignInLink, useVerifyCode, type SignInCode } from './use-sign-in';

function SignInLink({ email, code }: SignInCode): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const signedInEmail = useAuthStore((state) => state.account?.user.email);
  // A link never replaces the signed-in account without the user's consent.
  const [isAccepted, setIsAccepted] = useState(signedInEmail === undefined);
  const { mutate: verifyCode, error } = useVerifyCode();
  const sendLink = useSendSignInLink();

  useEffect(() => {
    if (isAccepted) verifyCode({ email, code });
  }, [isAccepted, verifyCode, email, code]);

  useEffect(() => {
    if (signedInEmail === email) router.dismissTo('/');
  }, [signedInEmail, email]);

  const cancelButton = (
    <Button
      label={t('common:actions.cancel')}
      variant="link"
      onPress={() => router.dismissTo(signedInEmail ? '/' : '/welcome')}
    />
  );

  if (sendLink.isSuccess) {
    return (
      <MessageScreen icon={MailCheck} title={t('code.title')} message={t('link.sent', { email })}>
        {cancelButton}
      </MessageScreen>
    );
  }
  if (error && isCodeRefused(error)) {
    return (
      <MessageScreen
        icon={MailX}
        tone="warning"
        title={t('link.refused')}
        message={t(getSignInErrorCode(error) === 'code_expired' ? 'errors.code_expired' : 'link.used')}
      >
        <View className="gap-2">
          <SignInError error={sendLink.error} onRetry={() => sendLink.mutate(email)} />
          <Button
            label={t('code.resend')}
            isBusy={sendLink.isPending}
            onPress={() => sendLink.mutate(email)}
          />
        </View>
        {cancelButton}
      </MessageScreen>
    );
  }
  if (!isAccepted && signedInEmail !== email) {
    return (
      <MessageScreen
        icon={UsersRound}
        title={t('link.switchTitle')}
        message={t('link.switchMessage', { currentEmail: signedInEmail, email })}
      >
        <Button label={t('link.switch')} onPress={() => setIsAccepted(true)} />
        {cancelButton}
      </MessageScreen>
    );
  }
  return (
    <MessageScreen icon={KeyRound} title={t('link.signingIn')} message={email}>
      {error && (
        <>
          <SignInError error={error} onRetry={() => verifyCode({ email, code })} />
          {cancelButton}
        </>
      )}
    </MessageScreen>
  );
}

export function SignInLinkScreen(): ReactNode {
  // expo-router has already decoded the fragment, so URLSearchParams would turn a plus sign in the address into a space.
  const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>();
  const [, email, code] = /^email=(.+)&code=(\w+)$/.exec(fragment) ?? [];
  if (!email || !code) return <NotFoundScreen />;
  return <SignInLink key={fragment} email={email} code={code} />;
}
