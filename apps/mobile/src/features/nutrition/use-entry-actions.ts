import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';

import { deleteFoodEntries, saveFoodEntries, type FoodEntryInput } from './data/food-entries';
import { usePaidWrite } from './use-paid-write';

type EntryAction = (entries: FoodEntryInput[], message: string, onDone?: () => void) => void;

/** Each action confirms with message in a toast that offers Undo. */
export function useEntryActions(): {
  addEntries: EntryAction;
  removeEntries: EntryAction;
  isPending: boolean;
} {
  const { t } = useTranslation();
  const saving = usePaidWrite(saveFoodEntries);
  const deletion = usePaidWrite(deleteFoodEntries);

  function createAction(action: typeof saving, inverse: typeof saving): EntryAction {
    return (entries, message, onDone) =>
      action.write(entries, () => {
        showToast({ message, action: { label: t('actions.undo'), onPress: () => inverse.write(entries) } });
        onDone?.();
      });
  }

  return {
    addEntries: createAction(saving, deletion),
    removeEntries: createAction(deletion, saving),
    isPending: saving.isPending || deletion.isPending,
  };
}
