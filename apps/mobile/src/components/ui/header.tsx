import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';

/** Goes to Home when a deep link left no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onPress} className="-ml-3" />;
}

interface HeaderProps {
  title: string;
  overline?: string;
  /** null hides the back button. */
  onBack?: (() => void) | null;
  right?: ReactNode;
}

export function Header({ title, overline, onBack = goBack, right }: HeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1 px-5 pb-3 pt-5">
      {onBack && <BackButton onPress={onBack} />}
      <View className="flex-1 pr-2">
        {overline !== undefined && (
          <Text variant="overline" numberOfLines={2}>
            {overline}
          </Text>
        )}
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {right}
    </View>
  );
}

export function TabHeader({ title, overline, right }: Omit<HeaderProps, 'onBack'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Header
      title={title}
      overline={overline}
      onBack={null}
      right={
        <View className="flex-row gap-2">
          {right}
          <IconButton
            icon={UserRound}
            variant="outline"
            label={t('actions.settings')}
            onPress={() => router.push('/settings')}
          />
        </View>
      }
    />
  );
}
