import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Button } from './button';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import { Text } from './text';

interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  if (options.isError) playHaptic('error');
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'notice',
    props: options,
    visibilityTime: options.action || options.isError ? 6000 : 3000,
  });
}

function renderNotice({ props, hide, isVisible }: ToastConfigParams<ToastOptions>): ReactNode {
  const { message, isError, action } = props;
  return (
    <View
      aria-hidden={!isVisible}
      className="min-h-14 w-[92%] max-w-[420px] flex-row items-center gap-3 rounded-xl border border-outline bg-raised py-1.5 pl-4 pr-2"
    >
      <Icon icon={isError ? CircleAlert : Check} size={18} tone={isError ? 'danger' : 'accent'} />
      <Text variant="rowTitle" className="flex-1 py-1 text-[14px] leading-[19px]">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="tinted"
          size="small"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG = { notice: renderNotice };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />;
}
