import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface ChartHeaderProps {
  title: string;
  value: string;
  caption: string;
  /** The selected point or bar. */
  detail?: { label: string; value: string };
}

export function ChartHeader({ title, value, caption, detail }: ChartHeaderProps): ReactNode {
  return (
    <View className="flex-row items-start justify-between gap-3">
      <View accessible className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="stat" className="pt-1">
          {value}
        </Text>
        <Text variant="hint">{caption}</Text>
      </View>
      {detail && (
        <View accessible className="max-w-[50%] items-end rounded-lg bg-raised px-2.5 py-1.5">
          <Text variant="hint" className="text-right">
            {detail.label}
          </Text>
          <Text variant="data" className="text-right">
            {detail.value}
          </Text>
        </View>
      )}
    </View>
  );
}
