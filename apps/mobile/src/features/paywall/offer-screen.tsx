import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { needsConnection } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { NeedsConnection, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useActivePlan } from '@/hooks/use-plans';
import { useFormat } from '@/i18n/use-format';
import type { Product } from '@/services/billing';
import { useServices } from '@/services/services';
import { BenefitList } from './benefit-list';
import { OfferHero } from './offer-hero';
import { PaywallHeader } from './paywall-header';
import { ProductOption } from './product-option';
import { StoreActionNotice } from './store-action-notice';
import { useStoreAction, type StoreAction } from './use-store-action';

export function OfferScreen(): ReactNode {
  const { t } = useTranslation('paywall');
  const { formatPrice } = useFormat();
  const { billing } = useServices();
  const { data: plan } = useActivePlan();
  const isTrialAvailable = useEntitlement().data?.isTrialAvailable ?? false;
  const productsQuery = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const storeAction = useStoreAction();
  const [selectedId, setSelectedId] = useState<Product['id']>('monthly');
  const selectedProduct = productsQuery.data?.find((product) => product.id === selectedId);
  const hasTrial = (product: Product) => isTrialAvailable && product.trialDays > 0;

  function runAction(action: StoreAction): void {
    storeAction.mutate(action, {
      onSuccess: (isEntitled) => {
        if (!isEntitled) return;
        playHaptic('success');
        showToast({ message: t('outcome.success') });
        router.dismissTo('/');
      },
    });
  }

  function getHighlight(product: Product): string | undefined {
    if (hasTrial(product)) return t('product.trial', { days: product.trialDays });
    if (product.kind === 'pass' && product.months === plan?.requestSnapshot.horizonMonths)
      return t('product.coversPlan');
    return undefined;
  }

  function getTerms(product: Product): string {
    const values = {
      price: formatPrice(product.price, product.currency),
      days: product.trialDays,
      months: product.months,
    };
    if (product.kind === 'pass') return t('terms.pass', values);
    return hasTrial(product) ? t('terms.trial', values) : t('terms.monthly', values);
  }

  return (
    <Screen
      header={
        <PaywallHeader
          right={
            <Button
              label={t('restore')}
              variant="link"
              isDisabled={storeAction.isPending}
              onPress={() => runAction({ type: 'restore' })}
              className="-mr-3.5"
            />
          }
        />
      }
      footer={
        <View className="gap-2">
          <StoreActionNotice mutation={storeAction} onRetry={runAction} />
          {!selectedProduct && needsConnection(productsQuery.error) ? (
            <NeedsConnection onRetry={() => productsQuery.refetch()} isRetrying={productsQuery.isFetching} />
          ) : (
            <Button
              label={
                selectedProduct && hasTrial(selectedProduct)
                  ? t('startTrial')
                  : t(selectedId === 'monthly' ? 'subscribe' : 'buyPass')
              }
              isDisabled={!selectedProduct}
              isBusy={storeAction.isPending}
              onPress={() =>
                selectedProduct &&
                runAction({ type: 'purchase', productId: selectedId, withTrial: hasTrial(selectedProduct) })
              }
            />
          )}
          {selectedProduct && (
            <Text variant="hint" className="text-center">
              {getTerms(selectedProduct)}
            </Text>
          )}
        </View>
      }
    >
      <OfferHero />
      {(selectedProduct || !needsConnection(productsQuery.error)) && (
        <Section title={t('chooseAccess')}>
          <QueryState query={productsQuery} skeletonHeights={[66, 66, 66, 66, 66]}>
            {(products) => (
              <View role="radiogroup" aria-label={t('chooseAccess')} className="gap-2">
                {products.map((product) => (
                  <ProductOption
                    key={product.id}
                    product={product}
                    highlight={getHighlight(product)}
                    isSelected={product.id === selectedId}
                    onPress={() => setSelectedId(product.id)}
                  />
                ))}
              </View>
            )}
          </QueryState>
        </Section>
      )}
      <BenefitList />
    </Screen>
  );
}
