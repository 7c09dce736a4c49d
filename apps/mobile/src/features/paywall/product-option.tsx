import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/components/ui/merge-classes';
import { SelectionMark } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/i18n/use-format';
import type { Product } from '@/services/billing';

interface ProductOptionProps {
  product: Product;
  /** A short reason to choose this product. */
  highlight?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductOption({ product, highlight, isSelected, onPress }: ProductOptionProps): ReactNode {
  const { t } = useTranslation('paywall');
  const { formatPrice } = useFormat();
  const isPass = product.kind === 'pass';
  const name = isPass ? t('product.pass', { months: product.months }) : t('product.monthly');
  const price = formatPrice(product.price, product.currency);
  const priceHint = isPass
    ? t('product.monthlyEquivalent', { price: formatPrice(product.price / product.months, product.currency) })
    : t('product.perMonth');
  return (
    <Touchable
      role="radio"
      label={[name, price, priceHint, highlight].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-xl border px-3.5 py-2.5',
        isSelected ? 'border-accent bg-accent/5' : 'border-rule bg-card',
      )}
    >
      <SelectionMark role="radio" isSelected={isSelected} />
      <View className="flex-1">
        <Text variant="rowTitle">{name}</Text>
        {highlight !== undefined && (
          <Text variant="secondary" tone="accent">
            {highlight}
          </Text>
        )}
      </View>
      <View className="items-end">
        <Text variant="heading">{price}</Text>
        <Text variant="hint">{priceHint}</Text>
      </View>
    </Touchable>
  );
}
