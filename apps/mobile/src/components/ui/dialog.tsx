import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import { Text } from './text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenDialog extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

function closeDialog(isConfirmed: boolean): void {
  const { dialog } = useDialogStore.getState();
  dialog?.resolve(isConfirmed);
  // Deferred, so that a follow-up dialog reuses the Modal: iOS cannot present one while it dismisses another.
  setTimeout(() => {
    if (useDialogStore.getState().dialog === dialog) useDialogStore.setState({ dialog: null });
  });
}

/** Resolves to true when the user confirms. A dialog that is still open is cancelled. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  useDialogStore.getState().dialog?.resolve(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...confirmation, resolve } }));
}

export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const dialog = useDialogStore((state) => state.dialog);
  // A dialog must not come back when the app remounts after a crash.
  useEffect(() => () => useDialogStore.setState({ dialog: null }), []);
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => closeDialog(false)}
    >
      <View className="flex-1 items-center justify-center bg-scrim/70 px-6 py-12">
        <View
          role="alertdialog"
          aria-label={dialog.title}
          className="max-h-full w-full max-w-[360px] rounded-[18px] border border-rule bg-card"
        >
          <ScrollView contentContainerClassName="gap-2 p-5">
            <Text variant="stat" role="heading">
              {dialog.title}
            </Text>
            <Text tone="muted" className="mb-3">
              {dialog.message}
            </Text>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? t('actions.cancel')}
              variant="outline"
              onPress={() => closeDialog(false)}
            />
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
