import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from './merge-classes';

// Display line heights exceed the font size, which would otherwise clip accented capitals.
const getTextClasses = cva('', {
  variants: {
    variant: {
      hero: 'font-display text-[52px] leading-[58px]',
      display: 'font-display text-[40px] leading-[45px]',
      title: 'font-display text-[34px] leading-[39px]',
      stat: 'font-display text-[30px] leading-[34px]',
      heading: 'font-display text-[24px] leading-[28px] tracking-[0.5px]',
      rowTitle: 'font-sans-medium text-[15px] leading-[20px]',
      body: 'font-sans text-[15px] leading-[22px]',
      secondary: 'font-sans text-[13px] leading-[19px]',
      hint: 'font-sans text-[12px] leading-[17px]',
      overline: 'font-mono text-[11px] uppercase leading-[16px] tracking-[1.5px]',
      data: 'font-mono text-[12px] leading-[17px]',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      'on-accent': 'text-on-accent',
      warning: 'text-warning',
      danger: 'text-danger',
      success: 'text-success',
      info: 'text-info',
      protein: 'text-protein',
      carbs: 'text-carbs',
      fat: 'text-fat',
    },
  },
});

type TextVariants = VariantProps<typeof getTextClasses>;
export type TextVariant = NonNullable<TextVariants['variant']>;
export type Tone = NonNullable<TextVariants['tone']>;

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'hint', 'overline'];
const LARGE_VARIANTS: TextVariant[] = ['hero', 'display', 'title', 'stat'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone,
  className,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactNode {
  const defaultTone = MUTED_VARIANTS.includes(variant) ? 'muted' : 'foreground';
  return (
    <NativeText
      // Unlike View, the native Text does not translate aria-live.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      className={mergeClasses(getTextClasses({ variant, tone: tone ?? defaultTone }), className)}
      {...props}
    />
  );
}
