import { MACROS } from '@aplomb/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createResolver } from '@/components/ui/create-resolver';
import { Button, IconButton } from '@/components/ui/button';
import { FormNumberField, FormTextField } from '@/components/ui/form-field';
import { goBack, Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { CustomFood } from '@/db/schema/nutrition';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormat } from '@/i18n/use-format';

import { deleteCustomFood, saveCustomFood } from '../data/custom-foods';
import { useUserFoods } from '../data/queries';
import { NutritionGate } from '../nutrition-gate';
import { PendingScreen } from '../pending-screen';
import { useDiarySlot, useRouteParameters } from '../route-parameters';
import { usePaidWrite } from '../use-paid-write';
import {
  LABEL_BASES,
  useCustomFoodSchema,
  type CustomFoodInput,
  type CustomFoodValues,
} from './use-custom-food-schema';

const MAX_NAME_LENGTH = 80;
const MAX_PORTION_NAME_LENGTH = 24;

function useInitialInput(food: CustomFood | undefined): CustomFoodInput {
  const { formatInput } = useFormat();
  const { name = '' } = useRouteParameters();
  const formatValue = (value: number | null | undefined) => (value == null ? '' : formatInput(value));
  return {
    name: food?.name ?? name.slice(0, MAX_NAME_LENGTH),
    basis: 'per100g',
    kcal: formatValue(food?.kcalPer100g),
    proteinG: formatValue(food?.proteinPer100g),
    carbsG: formatValue(food?.carbsPer100g),
    fatG: formatValue(food?.fatPer100g),
    portionName: food?.portionName ?? '',
    portionG: formatValue(food?.portionG),
  };
}

function CustomFoodForm({ food }: { food: CustomFood | undefined }): ReactNode {
  const { t } = useTranslation(['nutrition', 'common']);
  const { date, mealType } = useDiarySlot();
  const saving = usePaidWrite(saveCustomFood);
  const deletion = usePaidWrite(deleteCustomFood);
  const [id] = useState(() => food?.id ?? randomUUID());
  const [outcome, setOutcome] = useState<'created' | 'updated' | 'deleted' | null>(null);
  const { control, handleSubmit, formState } = useForm<CustomFoodInput, unknown, CustomFoodValues>({
    defaultValues: useInitialInput(food),
    resolver: createResolver(useCustomFoodSchema()),
  });
  const { field: basisField } = useController({ control, name: 'basis' });
  const gramSymbol = t('units.gramSymbol');

  useDiscardGuard(formState.isDirty && outcome === null);
  // Navigation waits for the render that lifts the discard guard.
  useEffect(() => {
    if (outcome === 'created')
      router.replace({ pathname: '/nutrition/entry', params: { date, mealType, customFoodId: id } });
    if (outcome === 'updated') goBack();
    if (outcome === 'deleted') router.dismissTo({ pathname: '/nutrition/add', params: { date, mealType } });
  }, [outcome, id, date, mealType]);

  const saveFood = handleSubmit((values) =>
    saving.write({ id, ...values }, () => setOutcome(food ? 'updated' : 'created')),
  );

  function deleteFood(deletedFood: CustomFood) {
    deletion.write(deletedFood.id, () => {
      setOutcome('deleted');
      showToast({
        message: t('entry.deleted', { name: deletedFood.name }),
        action: { label: t('common:actions.undo'), onPress: () => saving.write(deletedFood) },
      });
    });
  }

  return (
    <Screen
      layout="form"
      contentClassName="gap-4"
      header={
        <Header
          overline={t('customFood.label')}
          title={t(food ? 'customFood.editTitle' : 'customFood.createTitle')}
          right={
            food && (
              <IconButton
                icon={Trash}
                variant="outline"
                tone="danger"
                label={t('common:actions.delete')}
                onPress={() => deleteFood(food)}
              />
            )
          }
        />
      }
      footer={<Button label={t('common:actions.save')} isBusy={saving.isPending} onPress={saveFood} />}
    >
      <FormTextField control={control} name="name" label={t('customFood.name')} maxLength={MAX_NAME_LENGTH} />
      <SegmentedControl
        label={t('customFood.basis')}
        options={LABEL_BASES.map((basis) => ({ value: basis, label: t(`customFood.${basis}`) }))}
        value={basisField.value}
        onChange={basisField.onChange}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        <FormNumberField
          control={control}
          name="kcal"
          label={t('customFood.calories')}
          unit={t('units.kcalSymbol')}
          className="grow basis-[45%]"
        />
        {MACROS.map((macro) => (
          <FormNumberField
            key={macro}
            control={control}
            name={macro}
            label={t(`macros.${macro}`)}
            unit={gramSymbol}
            placeholder="0"
            className="grow basis-[45%]"
          />
        ))}
      </View>
      <FormNumberField
        control={control}
        name="portionG"
        label={t('customFood.portionWeight')}
        unit={gramSymbol}
        hint={basisField.value === 'per100g' ? t('customFood.portionHint') : undefined}
      />
      <FormTextField
        control={control}
        name="portionName"
        label={t('customFood.portionName')}
        placeholder={t('customFood.portionPlaceholder')}
        autoCapitalize="none"
        maxLength={MAX_PORTION_NAME_LENGTH}
      />
      {food && <Text variant="hint">{t('customFood.editHint')}</Text>}
    </Screen>
  );
}

/** Edits the custom food `id`, or creates one. */
export function CustomFoodScreen(): ReactNode {
  const { id } = useRouteParameters();
  const query = useUserFoods();
  return (
    <NutritionGate>
      {query.data ? (
        <CustomFoodForm food={query.data.customFoods.find((food) => food.id === id)} />
      ) : (
        <PendingScreen query={query} />
      )}
    </NutritionGate>
  );
}
