import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { playHaptic, type HapticName } from './haptics';
import { mergeClasses } from './merge-classes';

interface TouchableProps extends Omit<PressableProps, 'aria-label' | 'disabled' | 'onPress'> {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  haptic?: HapticName | null;
}

/** The base of every control: a role, a spoken label, a 44 dp target and pressed feedback. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  isDisabled = false,
  haptic = 'selection',
  className,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      className={mergeClasses('min-h-11 active:opacity-60', isDisabled && 'opacity-50', className)}
      {...props}
    />
  );
}
