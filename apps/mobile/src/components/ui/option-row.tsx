import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { Text } from './text';
import { Touchable } from './touchable';

type SelectionRole = 'radio' | 'checkbox';

export function SelectionMark({ role, isSelected }: { role: SelectionRole; isSelected: boolean }): ReactNode {
  if (role === 'radio') {
    return (
      <View
        className={mergeClasses(
          'size-[22px] rounded-full',
          isSelected ? 'border-[7px] border-accent' : 'border-2 border-outline',
        )}
      />
    );
  }
  return (
    <View
      className={mergeClasses(
        'size-6 items-center justify-center rounded-md border-2',
        isSelected ? 'border-accent bg-accent' : 'border-outline',
      )}
    >
      {isSelected && <Icon icon={Check} size={16} tone="on-accent" strokeWidth={3} />}
    </View>
  );
}

interface OptionRowProps {
  title: string;
  hint?: string;
  left?: ReactNode;
  role?: SelectionRole;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Cannot be changed, but stays fully legible. */
  isLocked?: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  hint,
  left,
  role = 'radio',
  isSelected,
  isDisabled,
  isLocked = false,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      label={title}
      accessibilityHint={hint}
      aria-checked={isSelected}
      isDisabled={isDisabled || isLocked}
      onPress={onPress}
      className={mergeClasses(
        'min-h-14 flex-row items-center gap-3.5 border-b border-rule py-3',
        isLocked && 'opacity-100',
      )}
    >
      {left}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" tone={isSelected ? 'accent' : 'foreground'}>
          {title}
        </Text>
        {hint !== undefined && <Text variant="secondary">{hint}</Text>}
      </View>
      <SelectionMark role={role} isSelected={isSelected} />
    </Touchable>
  );
}
