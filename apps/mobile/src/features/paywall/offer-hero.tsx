import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';

export function OfferHero(): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <Text variant="display" role="heading">
      {t('headline')}
    </Text>
  );
}
