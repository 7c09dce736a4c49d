import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

import { AchievementBadge } from './achievement-badge';
import { useNewAchievements } from './use-achievements';

export function NewAchievementsSection({ sessionLogId }: { sessionLogId: string }): ReactNode {
  const { t } = useTranslation('achievements');
  const { data: achievements = [] } = useNewAchievements(sessionLogId);
  if (achievements.length === 0) return null;

  return (
    <Section title={t('new', { count: achievements.length })} className="gap-1">
      <View>
        {achievements.map((achievement) => (
          <ListRow
            key={achievement.code}
            left={<AchievementBadge achievement={achievement} size={56} />}
            title={t(`badges.${achievement.code}.name`)}
            hint={t(`badges.${achievement.code}.description`)}
            onPress={() => router.push('/achievements')}
          />
        ))}
      </View>
    </Section>
  );
}
