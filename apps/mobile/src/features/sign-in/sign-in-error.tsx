import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, needsConnection } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { NeedsConnection } from '@/components/ui/states';

const REFUSED_CODE_ERRORS = ['invalid_code', 'code_expired', 'too_many_attempts'] as const;
const KNOWN_ERRORS = [
  ...REFUSED_CODE_ERRORS,
  'rate_limited',
  'email_delivery_failed',
  'apple_email_unverified',
  'apple_sign_in_unavailable',
] as const;

type SignInErrorCode = (typeof KNOWN_ERRORS)[number] | 'unknown';

export function getSignInErrorCode(error: Error): SignInErrorCode {
  return KNOWN_ERRORS.find((code) => error instanceof ApiError && error.code === code) ?? 'unknown';
}

export function isCodeRefused(error: Error | null): boolean {
  return REFUSED_CODE_ERRORS.some((code) => error instanceof ApiError && error.code === code);
}

export function SignInError({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  if (!error) return null;
  if (needsConnection(error)) return <NeedsConnection onRetry={onRetry} />;
  const code = getSignInErrorCode(error);
  return (
    <Notice tone="danger" message={t(`errors.${code}`)}>
      {(code === 'email_delivery_failed' || code === 'unknown') && (
        <Button label={t('common:actions.retry')} variant="outline" size="small" onPress={onRetry} />
      )}
    </Notice>
  );
}
