import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BackButton } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

interface SignInFrameProps {
  title: string;
  message: string;
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInFrame({ title, message, onBack, footer, children }: SignInFrameProps): ReactNode {
  return (
    <Screen
      layout="form"
      header={
        <View className="px-5 pt-3">
          <BackButton onPress={onBack} />
        </View>
      }
      footer={footer}
    >
      <View className="gap-2">
        <Text variant="hero" role="heading">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
