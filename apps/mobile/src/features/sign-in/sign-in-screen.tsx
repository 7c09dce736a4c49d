import { useState, type ReactNode } from 'react';
import { useAuthStore } from '@/features/auth/auth-store';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function SignInScreen(): ReactNode {
  const expiredEmail = useAuthStore((state) => state.expiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isLinkSent, setIsLinkSent] = useState(false);

  if (isLinkSent) return <CodeForm email={email} onBack={() => setIsLinkSent(false)} />;
  return (
    <EmailForm
      initialEmail={email}
      onSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsLinkSent(true);
      }}
    />
  );
}
