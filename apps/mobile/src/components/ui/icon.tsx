import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '@/theme';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'foreground',
  strokeWidth = 1.75,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[tone]} strokeWidth={strokeWidth} />
    </View>
  );
}

export function IconTile({ icon, tone = 'muted' }: Pick<IconProps, 'icon' | 'tone'>): ReactNode {
  return (
    <View className="size-9 items-center justify-center rounded-lg border border-rule bg-card">
      <Icon icon={icon} size={18} tone={tone} />
    </View>
  );
}
