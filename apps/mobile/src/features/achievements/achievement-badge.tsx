import type { Achievement } from '@aplomb/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { colors } from '@/theme';

import { ACHIEVEMENT_ICONS } from './achievement-icons';

// Hexagons in a 64 by 64 box.
const OUTER_PATH = 'M32 2 58 17v30L32 62 6 47V17Z';
const INNER_PATH = 'M32 9 52 20.5v23L32 55 12 43.5v-23Z';

/** Solid when unlocked and outlined when locked, so that the state does not rest on colour alone. */
export function AchievementBadge({
  achievement,
  size,
}: {
  achievement: Achievement;
  size: number;
}): ReactNode {
  const isUnlocked = achievement.unlockedOn !== null;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 64 64">
          <Path
            d={OUTER_PATH}
            fill={isUnlocked ? 'none' : colors.raised}
            stroke={isUnlocked ? colors.accent : colors.rule}
            strokeOpacity={isUnlocked ? 0.5 : 1}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {isUnlocked && (
            <Path
              d={INNER_PATH}
              fill={colors.accent}
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      <Icon
        icon={ACHIEVEMENT_ICONS[achievement.code]}
        size={size * 0.38}
        tone={isUnlocked ? 'on-accent' : 'muted'}
        strokeWidth={2}
      />
    </View>
  );
}
