import { MACROS, type Nutrients } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

import { MACRO_TONES } from './intake-progress';

export function MacroLine({ nutrients }: { nutrients: Nutrients }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatNumber } = useFormat();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {MACROS.map((macro) => (
        <Text key={macro} variant="data" tone={MACRO_TONES[macro]} className="text-[11px]">
          {`${t(`macroInitials.${macro}`)} ${formatNumber(nutrients[macro])}`}
        </Text>
      ))}
    </View>
  );
}
