import { clamp, type Range } from '@aplomb/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/use-format';
import { IconButton } from './button';
import { mergeClasses } from './merge-classes';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  range: Range;
  step?: number;
  onChange: (value: number) => void;
  size?: 'large' | 'small';
  /** Replaces the number between the buttons. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  onChange,
  size = 'small',
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isLarge = size === 'large';
  const buttonClasses = mergeClasses(isLarge && 'size-14');
  return (
    <View className={mergeClasses('flex-row items-center justify-center', isLarge ? 'gap-5' : 'gap-2')}>
      <IconButton
        icon={Minus}
        variant="outline"
        label={t('stepper.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => onChange(clamp(value - step, range))}
        className={buttonClasses}
      />
      {children ?? (
        <Text
          variant={isLarge ? 'hero' : 'stat'}
          aria-live="polite"
          className={mergeClasses('text-center', isLarge ? 'min-w-20' : 'min-w-12')}
        >
          {formatNumber(value, 2)}
        </Text>
      )}
      <IconButton
        icon={Plus}
        variant="outline"
        label={t('stepper.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => onChange(clamp(value + step, range))}
        className={buttonClasses}
      />
    </View>
  );
}
