import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from './merge-classes';

const getCardClasses = cva('gap-3 overflow-hidden border bg-card p-[18px]', {
  variants: {
    variant: {
      plain: 'rounded-xl border-rule',
      featured: 'rounded-[18px] border-accent/40',
      tinted: 'rounded-xl border-accent/40 bg-accent/5',
    },
  },
  defaultVariants: { variant: 'plain' },
});

export function Card({
  variant,
  className,
  ...props
}: ViewProps & VariantProps<typeof getCardClasses>): ReactNode {
  return <View className={mergeClasses(getCardClasses({ variant }), className)} {...props} />;
}
