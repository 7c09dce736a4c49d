import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';

interface SetIndicatorProps {
  setCount: number;
  loggedCount: number;
  /** Marks the set after the logged ones. */
  isCurrent?: boolean;
}

/** One dash for each set. Decorative: the text beside it gives the count. */
export function SetIndicator({ setCount, loggedCount, isCurrent = false }: SetIndicatorProps): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: setCount }, (_, index) => (
        <View
          key={index}
          className={mergeClasses(
            'h-1.5 w-4 rounded-full bg-outline/50',
            index < loggedCount && 'bg-accent',
            isCurrent && index === loggedCount && 'bg-foreground',
          )}
        />
      ))}
    </View>
  );
}
