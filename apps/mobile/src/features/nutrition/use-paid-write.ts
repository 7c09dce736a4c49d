import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import type { Database } from '@/db/database';
import { useAccess } from '@/features/paywall/use-access';
import { useLocalMutation } from '@/hooks/use-local-mutation';

interface PaidWrite<Input> {
  /** Opens the Paywall instead when the user has no access, and reports a failure in a toast. */
  write: (input: Input, onWritten?: () => void) => void;
  isPending: boolean;
}

export function usePaidWrite<Input>(
  writeRows: (database: Database, input: Input) => Promise<void>,
): PaidWrite<Input> {
  const { t } = useTranslation();
  const { requireAccess } = useAccess();
  const { mutateAsync, isPending } = useLocalMutation(writeRows);

  function write(input: Input, onWritten?: () => void) {
    // The callbacks of mutate are dropped when the write unmounts the calling row; a promise is not.
    requireAccess(() => {
      mutateAsync(input).then(onWritten, () => showToast({ message: t('saveFailed'), isError: true }));
    });
  }

  return { write, isPending };
}
