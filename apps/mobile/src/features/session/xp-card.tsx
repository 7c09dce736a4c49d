import { calculateLevel, calculateXpBreakdown, type SetCounts } from '@aplomb/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/card';
import { ValueRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { LevelProgress } from '@/features/achievements/level-progress';

const XP_REVEAL_DELAY_MS = 900;

/** The XP that a session earned. Its level bar starts at the total before the session and then moves to totalXp. */
export function XpCard({ setCounts, totalXp }: { setCounts: SetCounts; totalXp: number }): ReactNode {
  const { t } = useTranslation('session');
  const { setXp, bonusXp } = calculateXpBreakdown(setCounts);
  const previousXp = Math.max(0, totalXp - setXp - bonusXp);
  const isLevelUp = calculateLevel(totalXp) > calculateLevel(previousXp);
  const [isRevealed, setIsRevealed] = useState(useReducedMotion());

  useEffect(() => {
    const timer = setTimeout(() => setIsRevealed(true), XP_REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Card variant={isLevelUp ? 'featured' : 'plain'} className="gap-4 pt-2">
      <View>
        <ValueRow
          label={t('summary.setXp', { count: setCounts.completedSetCount })}
          value={t('summary.xp', { xp: setXp })}
        />
        <ValueRow
          label={bonusXp > 0 ? t('summary.bonusXp') : t('summary.noBonusXp')}
          value={t('summary.xp', { xp: bonusXp })}
          tone={bonusXp > 0 ? 'foreground' : 'muted'}
        />
      </View>
      <View className="gap-1">
        {isLevelUp && (
          <Text variant="overline" tone="accent">
            {t('summary.levelUp')}
          </Text>
        )}
        <LevelProgress totalXp={isRevealed ? totalXp : previousXp} />
      </View>
    </Card>
  );
}
