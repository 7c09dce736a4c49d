import { ACHIEVEMENT_CATEGORIES, type Achievement } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import { AchievementSheet } from './achievement-sheet';
import { AchievementTile } from './achievement-tile';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function countUnlocked(achievements: readonly Achievement[]): number {
  return achievements.filter(({ unlockedOn }) => unlockedOn !== null).length;
}

export function AchievementGrid({ achievements }: { achievements: readonly Achievement[] }): ReactNode {
  const { t } = useTranslation('achievements');
  const { fontScale } = useWindowDimensions();
  const [selection, setSelection] = useState<{ achievement: Achievement; isOpen: boolean } | null>(null);

  return (
    <View className="gap-6">
      {ACHIEVEMENT_CATEGORIES.map((category) => {
        const members = achievements.filter((achievement) => achievement.category === category);
        return (
          <Section
            key={category}
            title={t(`categories.${category}`)}
            right={<Text variant="data" tone="muted">{`${countUnlocked(members)}/${members.length}`}</Text>}
          >
            <View className="-m-1 flex-row flex-wrap">
              {members.map((achievement) => (
                <View
                  key={achievement.code}
                  className={fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 'w-1/2 p-1' : 'w-[33.3%] p-1'}
                >
                  <AchievementTile
                    achievement={achievement}
                    onPress={() => setSelection({ achievement, isOpen: true })}
                  />
                </View>
              ))}
            </View>
          </Section>
        );
      })}
      {selection && (
        <AchievementSheet {...selection} onClose={() => setSelection({ ...selection, isOpen: false })} />
      )}
    </View>
  );
}
