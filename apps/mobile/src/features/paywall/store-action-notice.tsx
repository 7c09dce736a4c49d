import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { needsConnection } from '@/api/errors';
import { Notice } from '@/components/ui/notice';
import { NeedsConnection } from '@/components/ui/states';
import { BillingError } from '@/services/billing';
import type { StoreAction } from './use-store-action';

interface StoreActionNoticeProps {
  mutation: UseMutationResult<boolean, Error, StoreAction>;
  onRetry: (action: StoreAction) => void;
}

/** Explains a store action that did not end in access. */
export function StoreActionNotice({ mutation, onRetry }: StoreActionNoticeProps): ReactNode {
  const { t } = useTranslation('paywall');
  if (mutation.isSuccess && !mutation.data) return <Notice message={t('outcome.nothingToRestore')} />;
  if (!mutation.isError) return null;
  const { error, variables } = mutation;
  if (needsConnection(error)) return <NeedsConnection onRetry={() => onRetry(variables)} />;
  if (!(error instanceof BillingError)) return <Notice tone="danger" message={t('outcome.notConfirmed')} />;
  return (
    <Notice tone={error.code === 'cancelled' ? 'muted' : 'danger'} message={t(`outcome.${error.code}`)} />
  );
}
