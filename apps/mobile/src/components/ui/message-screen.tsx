import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type LucideIcon } from './icon';
import { Screen } from './screen';
import { Text, type Tone } from './text';

interface MessageScreenProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Actions, pinned at the bottom. */
  children?: ReactNode;
}

export function MessageScreen({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: MessageScreenProps): ReactNode {
  return (
    <Screen footer={children} contentClassName="justify-center gap-3 px-6">
      <View className="mb-2 size-16 items-center justify-center rounded-full border border-rule bg-card">
        <Icon icon={icon} size={28} tone={tone} />
      </View>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </Screen>
  );
}
