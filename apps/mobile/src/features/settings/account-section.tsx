import { toLocalDate } from '@aplomb/core';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/features/auth/use-account';
import { useAccess } from '@/features/paywall/use-access';
import { useEntitlement } from '@/hooks/use-entitlement';
import { useProfile } from '@/hooks/use-profile';
import { useFormat } from '@/i18n/use-format';

const STATUS_TONES = { free: 'muted', trial: 'accent', active: 'accent', expired: 'warning' } as const;

function useSubscriptionHint(): string {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormat();
  const { status } = useAccess();
  const { data: entitlement } = useEntitlement();
  if (!entitlement?.expiresAt) return t('subscription.unlock');

  const date = formatDate(toLocalDate(new Date(entitlement.expiresAt)), 'long');
  if (status === 'expired') return t('subscription.ended', { date });
  if (!entitlement.renews) return t('subscription.ends', { date });
  return t(status === 'trial' ? 'subscription.trialEnds' : 'subscription.renews', { date });
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatHeight, formatWeight } = useFormat();
  const { user } = useAccount();
  const { status } = useAccess();
  const { data: profile } = useProfile();
  const subscriptionHint = useSubscriptionHint();

  return (
    <View className="gap-2">
      <Card className="flex-row items-center gap-4">
        <View aria-hidden className="size-14 items-center justify-center rounded-full bg-accent">
          <Text variant="stat" tone="on-accent" className="pt-0.5">
            {user.email.charAt(0)}
          </Text>
        </View>
        <View className="flex-1 items-start gap-1.5">
          <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle" className="self-stretch">
            {user.email}
          </Text>
          <Tag label={t(`subscription.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
      </Card>
      <View>
        {profile && (
          <ListRow
            icon={UserRound}
            title={t('profile.title')}
            hint={t('profile.hint', {
              height: formatHeight(profile.heightCm),
              target: formatWeight(profile.targetWeightKg),
            })}
            onPress={() => router.push('/settings/profile')}
          />
        )}
        <ListRow
          icon={BadgeCheck}
          title={t('subscription.title')}
          hint={subscriptionHint}
          onPress={() => router.push('/paywall')}
        />
      </View>
    </View>
  );
}
