import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/ui/dialog';

/** Asks before the user leaves the screen while hasUnsavedInput is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
