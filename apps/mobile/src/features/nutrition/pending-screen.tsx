import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorState } from '@/components/ui/states';

/** Stands in for a form until the query for its initial values has data. */
export function PendingScreen({ query }: { query: { isError: boolean; refetch: () => unknown } }): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <Screen header={<Header title={t('title')} />}>
      {query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <Skeleton heights={[64, 76, 140]} />}
    </Screen>
  );
}
