import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from './merge-classes';

const FIELD_TO_KEYBOARD_GAP = 40;

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard in a form. */
  footer?: ReactNode;
  /** scroll and form add the gutter and section gap; fixed fills the space, for a FlashList or a player. */
  layout?: 'scroll' | 'form' | 'fixed';
  /** A tab's bottom inset belongs to the tab bar. */
  isTab?: boolean;
  contentClassName?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  layout = 'scroll',
  isTab = false,
  contentClassName,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const scrollContent = (
    <View className={mergeClasses('grow gap-6 px-5 pb-8 pt-2', contentClassName)}>{children}</View>
  );
  const footerContent = footer && (
    <View
      className="gap-1 border-t border-rule bg-background px-5 py-3"
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      {header}
      {layout === 'fixed' && <View className={mergeClasses('flex-1', contentClassName)}>{children}</View>}
      {layout === 'scroll' && (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }} keyboardShouldPersistTaps="handled">
          {scrollContent}
        </ScrollView>
      )}
      {layout === 'form' && (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_TO_KEYBOARD_GAP}
          extraKeyboardSpace={-bottomInset}
          contentContainerStyle={{ flexGrow: 1 }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
        >
          {scrollContent}
        </KeyboardAwareScrollView>
      )}
      {layout === 'form' ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>{footerContent}</KeyboardStickyView>
      ) : (
        footerContent
      )}
    </View>
  );
}
