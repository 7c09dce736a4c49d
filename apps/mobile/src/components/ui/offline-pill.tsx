import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { Icon } from './icon';
import { Text } from './text';

export function OfflinePill(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!useIsOffline()) return null;
  return (
    <View className="absolute inset-x-0 items-center" style={{ top: insets.top + 2, pointerEvents: 'none' }}>
      <View role="status" className="flex-row items-center gap-1.5 rounded-full bg-warning px-2.5">
        <Icon icon={WifiOff} size={11} tone="on-accent" strokeWidth={2.5} />
        <Text variant="overline" tone="on-accent" maxFontSizeMultiplier={1.1} className="tracking-[0.5px]">
          {t('offline')}
        </Text>
      </View>
    </View>
  );
}
