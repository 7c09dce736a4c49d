import type { Achievement } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { AchievementBadge } from './achievement-badge';
import { useAchievementStatus } from './use-achievement-status';

interface AchievementSheetProps {
  achievement: Achievement;
  isOpen: boolean;
  onClose: () => void;
}

export function AchievementSheet({ achievement, ...sheetProps }: AchievementSheetProps): ReactNode {
  const { t } = useTranslation('achievements');
  const { code, category, unlockedOn, progress, goal } = achievement;
  const name = t(`badges.${code}.name`);
  const status = useAchievementStatus(achievement);

  return (
    <Sheet title={name} overline={t(`categories.${category}`)} {...sheetProps}>
      <View className="items-center gap-4 pb-2">
        <AchievementBadge achievement={achievement} size={120} />
        <Text className="text-center">{t(`badges.${code}.description`)}</Text>
        {!unlockedOn && (
          <ProgressBar label={name} fraction={progress / goal} className="h-1.5 self-stretch" />
        )}
        <Text variant="data" tone={unlockedOn ? 'accent' : 'muted'}>
          {status}
        </Text>
      </View>
    </Sheet>
  );
}
