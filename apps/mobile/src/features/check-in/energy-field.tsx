import { ENERGY_LEVELS } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/merge-classes';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';

import type { CheckInFormControl } from './use-check-in-form';

export function EnergyField({ control }: { control: CheckInFormControl }): ReactNode {
  const { t } = useTranslation('checkIn');
  const { field, fieldState } = useController({ control, name: 'energy' });

  return (
    <View className="gap-1.5">
      <Text variant="overline" aria-hidden>
        {t('form.energy')}
      </Text>
      <SegmentedControl<number>
        label={t('form.energy')}
        options={ENERGY_LEVELS.map((level) => ({
          value: level,
          label: String(level),
          spokenLabel: `${level}, ${t(`energyLevels.${level}`)}`,
        }))}
        value={field.value}
        onChange={field.onChange}
        className={mergeClasses(fieldState.error && 'border-danger')}
      />
      {fieldState.error ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <View aria-hidden className="flex-row justify-between">
          <Text variant="hint">{t('energyLevels.1')}</Text>
          <Text variant="hint">{t('energyLevels.5')}</Text>
        </View>
      )}
    </View>
  );
}
