import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row rounded-[14px] border border-rule bg-card p-1', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'flex-1 items-center justify-center rounded-[10px] px-1',
              isSelected && 'bg-accent',
            )}
          >
            <Text
              variant="rowTitle"
              tone={isSelected ? 'on-accent' : 'muted'}
              className="text-center text-[14px] leading-[18px]"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
