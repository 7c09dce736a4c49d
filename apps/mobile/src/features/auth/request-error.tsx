import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { needsConnection } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { NeedsConnection } from '@/components/ui/states';

interface RequestErrorProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

/** The failure of an action that needs the server, with Retry. Renders nothing without an error. */
export function RequestError({ error, onRetry, isRetrying }: RequestErrorProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  if (!error) return null;
  if (needsConnection(error)) return <NeedsConnection onRetry={onRetry} isRetrying={isRetrying} />;
  return (
    <Notice tone="danger" title={t('failure.title')} message={t('failure.message')}>
      <Button
        label={t('common:actions.retry')}
        variant="outline"
        size="small"
        onPress={onRetry}
        isBusy={isRetrying}
      />
    </Notice>
  );
}
