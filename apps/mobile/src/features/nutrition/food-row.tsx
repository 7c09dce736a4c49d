import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface FoodRowProps {
  picture: ReactNode;
  overline?: string;
  title: string;
  hint: string;
  /** A line below the hint. */
  detail?: ReactNode;
  /** Shown in mono on the right. */
  value?: string;
  onPress: () => void;
  /** Buttons beside the pressable area: Android does not support nested pressables. */
  actions?: ReactNode;
}

export function FoodRow({
  picture,
  overline,
  title,
  hint,
  detail,
  value,
  onPress,
  actions,
}: FoodRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1 border-b border-rule">
      <Touchable
        label={[overline, title, hint, value].filter(Boolean).join(', ')}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2.5"
      >
        {picture}
        <View className="flex-1 gap-0.5">
          {overline !== undefined && <Text variant="overline">{overline}</Text>}
          <Text variant="rowTitle" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="hint">{hint}</Text>
          {detail}
        </View>
        {value !== undefined && <Text variant="data">{value}</Text>}
      </Touchable>
      {actions}
    </View>
  );
}
