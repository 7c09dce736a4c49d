import { MEAL_TYPES, type MealType } from '@aplomb/catalog';
import { calculateIntake, parseDecimal } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';

import { NutrientStats } from '../nutrient-stats';
import { useNutritionFormat } from '../use-nutrition-format';
import { FoodPicture } from './food-picture';
import { useAmountInput, type AmountUnit } from './use-amount-input';
import type { FoodAmount, FoodDescription } from './use-food-descriptions';

const PRESETS: Record<AmountUnit, readonly number[]> = {
  grams: [25, 50, 100, 150, 200],
  portions: [0.5, 1, 1.5, 2, 3],
};

interface EntryFormProps {
  header: ReactNode;
  food: FoodDescription;
  initialAmount: FoodAmount;
  initialMealType: MealType;
  submitLabel: string;
  isBusy: boolean;
  onSubmit: (amount: FoodAmount, mealType: MealType) => void;
  /** Below the fields. */
  children?: ReactNode;
}

export function EntryForm({
  header,
  food,
  initialAmount,
  initialMealType,
  submitLabel,
  isBusy,
  onSubmit,
  children,
}: EntryFormProps): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatCount, formatGrams, formatKcal } = useNutritionFormat();
  const { unit, text, amount, error, setText, setUnit, setValue } = useAmountInput(food, initialAmount);
  const [mealType, setMealType] = useState(initialMealType);
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  // "" and "0," are on the way to a valid amount.
  const isUnfinished = /^0?[.,]?$/.test(text);
  const formatPreset = unit === 'grams' ? formatGrams : formatCount;

  function submitEntry() {
    if (amount) return onSubmit(amount, mealType);
    setHasFailedSubmit(true);
    playHaptic('error');
  }

  return (
    <Screen
      header={header}
      layout="form"
      contentClassName="gap-5"
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={submitEntry} />}
    >
      <View className="flex-row items-center gap-4">
        <FoodPicture food={food} size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" role="heading" className="text-[18px] leading-[24px]">
            {food.name}
          </Text>
          <Text variant="secondary">
            {t('entry.per100g', { kcal: formatKcal(food.composition.kcalPer100g) })}
          </Text>
        </View>
      </View>
      <NutrientStats nutrients={amount && calculateIntake(food.composition, amount.grams)} />
      <View className="gap-3">
        {food.portion && (
          <SegmentedControl<AmountUnit>
            label={t('entry.unit')}
            options={[
              { value: 'portions', label: t('entry.portions') },
              { value: 'grams', label: t('entry.grams') },
            ]}
            value={unit}
            onChange={setUnit}
          />
        )}
        <TextField
          label={t('entry.amount')}
          value={text}
          onChangeText={setText}
          inputMode="decimal"
          maxLength={8}
          selectTextOnFocus
          onSubmitEditing={submitEntry}
          unit={unit === 'grams' ? t('units.gramSymbol') : `= ${formatGrams(amount?.grams ?? 0)}`}
          hint={
            food.portion ? `${food.portion.formatCount(1)} = ${formatGrams(food.portion.grams)}` : undefined
          }
          error={isUnfinished && !hasFailedSubmit ? undefined : error}
        />
        <View className="flex-row gap-1.5">
          {PRESETS[unit].map((value) => (
            <Chip
              key={value}
              role="radio"
              label={formatPreset(value)}
              isSelected={parseDecimal(text) === value}
              onPress={() => setValue(value)}
              className="flex-1 px-0"
            />
          ))}
        </View>
      </View>
      <Section title={t('entry.meal')}>
        <View role="radiogroup" className="flex-row flex-wrap gap-1.5">
          {MEAL_TYPES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`mealTypes.${option}`)}
              isSelected={option === mealType}
              onPress={() => setMealType(option)}
              className="grow basis-[45%]"
            />
          ))}
        </View>
      </Section>
      {children}
    </Screen>
  );
}
