import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './merge-classes';
import { Text } from './text';

interface SectionProps {
  title: string;
  right?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Section({ title, right, className, children }: SectionProps): ReactNode {
  return (
    <View className={mergeClasses('gap-3', className)}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" role="heading" className="shrink">
          {title}
        </Text>
        {right}
      </View>
      {children}
    </View>
  );
}
