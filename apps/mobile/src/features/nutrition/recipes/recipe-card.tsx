import { getRecipeText, type Recipe } from '@aplomb/catalog';
import { calculateRecipeIntake } from '@aplomb/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormat } from '@/i18n/use-format';

import { RecipePicture } from '../illustrations/pictures';
import { useNutritionFormat } from '../use-nutrition-format';
import { getTotalMinutes } from './recipe-filters';

export function RecipeCard({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation(['nutrition', 'common']);
  const { locale } = useFormat();
  const { formatKcal, formatGrams } = useNutritionFormat();
  const { name } = getRecipeText(recipe, locale);
  const { kcal, proteinG } = calculateRecipeIntake(recipe, 1);
  const summary = `${t('common:minutes', { count: getTotalMinutes(recipe) })} · ${formatKcal(kcal)}`;
  const protein = t('recipes.protein', { protein: formatGrams(proteinG) });
  return (
    <Touchable
      label={`${name}, ${summary}, ${protein}`}
      onPress={() => router.push({ pathname: '/nutrition/recipes/[id]', params: { id: recipe.id } })}
      className="m-1.5 grow gap-1 rounded-xl border border-rule bg-card p-3"
    >
      <View className="items-center pb-1">
        <RecipePicture recipe={recipe} size={124} />
      </View>
      <Text variant="rowTitle" className="grow text-[14px] leading-[19px]">
        {name}
      </Text>
      <View>
        <Text variant="hint">{summary}</Text>
        <Text variant="hint" tone="protein">
          {protein}
        </Text>
      </View>
    </Touchable>
  );
}
