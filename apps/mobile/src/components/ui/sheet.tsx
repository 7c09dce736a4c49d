import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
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

// The library's handle and background are screen reader stops with English labels.
function Handle(props: BottomSheetHandleProps): ReactNode {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} indicatorStyle={{ backgroundColor: colors.accent, width: 36 }} />
    </View>
  );
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View pointerEvents={pointerEvents} style={[style, { backgroundColor: colors.card, borderRadius: 20 }]} />
  );
}

/** VoiceOver skips only the siblings of a modal view, and this is the view that is a sibling of the screens. */
function Container({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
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
    // The keyboard of a field behind the sheet would cover it.
    Keyboard.dismiss();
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
      backgroundComponent={Background}
      handleComponent={Handle}
      containerComponent={Container}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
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
