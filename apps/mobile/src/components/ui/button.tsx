import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/theme';
import type { HapticName } from './haptics';
import { Icon, type LucideIcon } from './icon';
import { mergeClasses } from './merge-classes';
import { Text, type Tone } from './text';
import { Touchable } from './touchable';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 border border-transparent', {
  variants: {
    variant: {
      primary: 'bg-accent',
      contrast: 'bg-foreground',
      tinted: 'border-accent/40 bg-accent/10',
      outline: 'border-rule bg-card',
      danger: 'border-danger/40 bg-danger/10',
      link: '',
    },
    size: {
      large: 'min-h-14 rounded-[14px] px-5 py-1',
      small: 'rounded-lg px-3.5 py-1',
    },
  },
});

const LABEL_TONES = {
  primary: 'on-accent',
  contrast: 'on-accent',
  tinted: 'accent',
  outline: 'foreground',
  danger: 'danger',
  link: 'muted',
} satisfies Record<string, Tone>;

type ButtonVariant = keyof typeof LABEL_TONES;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  haptic?: HapticName | null;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  haptic = 'light',
  className,
}: ButtonProps): ReactNode {
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      haptic={haptic}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={mergeClasses(getButtonClasses({ variant, size }), className)}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        <>
          {icon && <Icon icon={icon} tone={tone} size={size === 'large' ? 20 : 16} strokeWidth={2} />}
          <Text
            variant={size === 'large' ? 'heading' : 'rowTitle'}
            tone={tone}
            className={mergeClasses(
              'shrink text-center',
              size === 'large'
                ? 'pt-0.5 text-[22px] leading-[26px] tracking-[1px]'
                : 'text-[14px] leading-[19px]',
              variant === 'link' && 'underline',
            )}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline';
  tone?: Tone;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      className={mergeClasses(
        'size-11 items-center justify-center rounded-full',
        variant === 'outline' && 'border border-rule bg-card',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={variant === 'outline' ? 20 : 24} />
    </Touchable>
  );
}
