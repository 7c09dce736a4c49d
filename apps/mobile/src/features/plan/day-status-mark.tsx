import type { DayStatus } from '@aplomb/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';

const APPEARANCES: Record<DayStatus, { classes: string; glyph: ReactNode }> = {
  done: {
    classes: 'border-accent/40 bg-accent/10',
    glyph: <Icon icon={Check} size={16} tone="accent" strokeWidth={2.5} />,
  },
  partial: {
    classes: 'border-warning/40 bg-warning/10',
    glyph: (
      <View className="size-3.5 overflow-hidden rounded-full border-[1.5px] border-warning">
        <View className="h-full w-1/2 bg-warning" />
      </View>
    ),
  },
  missed: {
    classes: 'border-rule',
    glyph: <View className="size-2.5 rounded-full border-[1.5px] border-warning" />,
  },
  pending: {
    classes: 'border-rule bg-card',
    glyph: <View className="size-1.5 rounded-full bg-foreground" />,
  },
  rest: { classes: 'border-dashed border-outline/60', glyph: null },
};

interface DayStatusMarkProps {
  status: DayStatus;
  isToday?: boolean;
  className?: string;
}

/** Decorative: the enclosing control speaks the status. Each status has its own shape as well as colour. */
export function DayStatusMark({ status, isToday = false, className }: DayStatusMarkProps): ReactNode {
  const { classes, glyph } = APPEARANCES[status];
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'size-8 items-center justify-center rounded-lg border',
        classes,
        isToday && 'border-2 border-solid border-accent',
        className,
      )}
    >
      {glyph}
    </View>
  );
}
