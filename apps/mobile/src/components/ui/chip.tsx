import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  /** Replaces an abbreviated label for screen readers. */
  spokenLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  className?: string;
}

export function Chip({
  label,
  spokenLabel = label,
  isSelected,
  onPress,
  role = 'checkbox',
  className,
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      label={spokenLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'min-w-11 items-center justify-center rounded-lg border px-3',
        isSelected ? 'border-accent bg-accent/10' : 'border-rule bg-card',
        className,
      )}
    >
      <Text variant="data" tone={isSelected ? 'accent' : 'muted'} className="uppercase">
        {label}
      </Text>
    </Touchable>
  );
}

const TAG_CLASSES = {
  muted: 'border-rule bg-raised',
  accent: 'border-accent/40 bg-accent/10',
  warning: 'border-warning/40 bg-warning/10',
  danger: 'border-danger/40 bg-danger/10',
};

/** A read-only label. */
export function Tag({
  label,
  tone = 'muted',
}: {
  label: string;
  tone?: keyof typeof TAG_CLASSES;
}): ReactNode {
  return (
    <View className={mergeClasses('rounded-full border px-2.5 py-0.5', TAG_CLASSES[tone])}>
      <Text variant="overline" tone={tone} className="tracking-[0.5px]">
        {label}
      </Text>
    </View>
  );
}
