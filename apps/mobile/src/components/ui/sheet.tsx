import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { colors } from '@/theme';
import { IconButton } from './button';
import { Text } from './text';

// Some edge-to-edge Android phones report a bottom inset of 0.
const MIN_BOTTOM_PADDING = 24;

export const IsInSheetContext = createContext(false);

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessible={false}
    />
  );
}

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  title: string;
  overline?: string;
  children: ReactNode;
}

/** As tall as its content, and scrolls when that exceeds the screen. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  // The modal stays mounted after isOpen turns false, until its closing animation ends.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  return isMounted && <MountedSheet isOpen={isOpen} onClosed={() => setIsMounted(false)} {...props} />;
}

function MountedSheet({
  isOpen,
  onClose,
  onClosed,
  title,
  overline,
  children,
}: SheetProps & { onClosed: () => void }): ReactNode {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={() => {
        if (isOpen) onClose();
        onClosed();
      }}
      // The default merges the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={height * 0.9 - insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: colors.accent, width: 36 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-4 px-5"
          style={{ paddingBottom: Math.max(insets.bottom + 14, MIN_BOTTOM_PADDING) }}
        >
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              {overline !== undefined && <Text variant="overline">{overline}</Text>}
              <Text variant="stat" role="heading">
                {title}
              </Text>
            </View>
            <IconButton
              icon={X}
              tone="muted"
              label={t('actions.close')}
              onPress={onClose}
              className="-mr-2.5"
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
