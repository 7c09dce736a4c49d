import { toLocalDate } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Entitlement } from '@/db/schema/entitlement';
import { useClock } from '@/hooks/use-clock';
import { useFormat } from '@/i18n/use-format';
import { BenefitList } from './benefit-list';
import { PaywallHeader } from './paywall-header';
import { StoreActionNotice } from './store-action-notice';
import { useStoreAction } from './use-store-action';

type MembershipState = 'trial' | 'renewing' | 'grace' | 'cancelled' | 'pass' | 'granted';

function getMembershipState(
  { status, productId, renews, expiresAt }: Entitlement,
  nowMs: number,
): MembershipState {
  if (productId !== 'monthly') return productId === 'grant' ? 'granted' : 'pass';
  if (!renews) return 'cancelled';
  if (expiresAt !== null && Date.parse(expiresAt) <= nowMs) return 'grace';
  return status === 'trial' ? 'trial' : 'renewing';
}

export function MembershipScreen({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormat();
  const storeAction = useStoreAction();
  const state = useClock((nowMs) => getMembershipState(entitlement, nowMs));
  const date = entitlement.expiresAt && formatDate(toLocalDate(Date.parse(entitlement.expiresAt)), 'long');
  return (
    <Screen
      header={<PaywallHeader />}
      footer={
        entitlement.productId === 'monthly' && (
          <View className="gap-2">
            <StoreActionNotice mutation={storeAction} onRetry={storeAction.mutate} />
            <Button
              label={t('manage')}
              variant="outline"
              isBusy={storeAction.isPending}
              onPress={() => storeAction.mutate({ type: 'manage' })}
            />
          </View>
        )
      }
    >
      <Card variant="featured" className="gap-1">
        <Text variant="overline" tone="accent">
          {t('productName')}
        </Text>
        <Text variant="display" role="heading">
          {t(`membership.${state}.title`)}
        </Text>
        <Text tone="muted">{t(`membership.${state}.message`, { date })}</Text>
      </Card>
      <BenefitList />
    </Screen>
  );
}
