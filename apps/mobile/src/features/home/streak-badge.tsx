import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTrainingStats } from '@/features/training/use-training-stats';

export function StreakBadge(): ReactNode {
  const { t } = useTranslation('home');
  const streak = useTrainingStats().data?.streak ?? 0;
  if (streak === 0) return null;
  return (
    <Touchable
      label={t('streak', { count: streak })}
      onPress={() => router.navigate('/progress')}
      className="flex-row items-center gap-1 rounded-full border border-accent/40 bg-accent/10 px-3"
    >
      <Icon icon={Flame} size={17} tone="accent" strokeWidth={2.25} />
      <Text variant="heading" tone="accent" className="pt-0.5">
        {streak}
      </Text>
    </Touchable>
  );
}
