import type { Achievement } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/i18n/use-format';

import { AchievementBadge } from './achievement-badge';
import { useAchievementStatus } from './use-achievement-status';

export function AchievementTile({
  achievement,
  onPress,
}: {
  achievement: Achievement;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('achievements');
  const { formatDate } = useFormat();
  const { code, unlockedOn, progress, goal } = achievement;
  const name = t(`badges.${code}.name`);
  const status = useAchievementStatus(achievement);

  return (
    <Touchable
      label={`${name}, ${status}`}
      onPress={onPress}
      className={mergeClasses(
        'grow items-center gap-2 rounded-xl border border-rule bg-card px-2 py-3',
        unlockedOn && 'border-accent/40',
      )}
    >
      <AchievementBadge achievement={achievement} size={60} />
      <View className="grow justify-center">
        <Text
          variant="rowTitle"
          tone={unlockedOn ? 'foreground' : 'muted'}
          className="text-center text-[13px] leading-[17px]"
        >
          {name}
        </Text>
      </View>
      <View aria-hidden className="min-h-6 justify-end gap-1 self-stretch">
        {!unlockedOn && <ProgressBar label={name} fraction={progress / goal} className="mx-1 h-[3px]" />}
        <Text variant="data" tone={unlockedOn ? 'accent' : 'muted'} className="text-center text-[11px]">
          {unlockedOn ? formatDate(unlockedOn, 'short') : `${progress}/${goal}`}
        </Text>
      </View>
    </Touchable>
  );
}
