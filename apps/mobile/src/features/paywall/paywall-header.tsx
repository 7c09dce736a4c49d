import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { goBack } from '@/components/ui/header';

export function PaywallHeader({ right }: { right?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between px-5 pt-3">
      <IconButton icon={X} label={t('actions.close')} onPress={goBack} className="-ml-3" />
      {right}
    </View>
  );
}
