import { findRecipe, getRecipeText, type Recipe } from '@aplomb/catalog';
import {
  calculateRecipeIntake,
  clamp,
  fitsRestrictions,
  getServingsRange,
  SERVINGS_STEP,
  type Range,
} from '@aplomb/core';
import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/chip';
import { goBack, Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { EmptyState } from '@/components/ui/states';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/features/paywall/use-access';
import { usePreferences } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';

import { createMealEntry } from '../data/food-entries';
import { useDiaryDay } from '../data/queries';
import { RecipePicture } from '../illustrations/pictures';
import { NutrientStats } from '../nutrient-stats';
import { NutritionGate } from '../nutrition-gate';
import { useRouteParameters } from '../route-parameters';
import { useEntryActions } from '../use-entry-actions';
import { useNutritionFormat } from '../use-nutrition-format';
import { IngredientList } from './ingredient-list';

/** Larger than one meal, for batch cooking. */
const COOKED_SERVINGS_RANGE: Range = { min: 0.5, max: 8 };
const TAGGED_RESTRICTIONS = ['glutenFree', 'lactoseFree', 'nutFree'] as const;

/** Logs the planned meal in one tap when the recipe is one; otherwise opens the entry form. */
function LogButton({ recipe, servings }: { recipe: Recipe; servings: number }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { requireAccess } = useAccess();
  const { addEntries, isPending } = useEntryActions();
  const { formatPortions } = useNutritionFormat();
  const today = useToday();
  const { date = today } = useRouteParameters();
  const meal = useDiaryDay(date).data?.meals.find(
    (candidate) => candidate.recipe.id === recipe.id && !candidate.isEaten,
  );

  if (meal && date <= today) {
    const message = t('diary.logged', { meal: t(`mealTypes.${meal.mealType}`) });
    const eatenServings = clamp(servings, getServingsRange(recipe));
    const entry = createMealEntry({ ...meal, servings: eatenServings });
    return (
      <Button
        label={t('recipe.logMeal', { amount: formatPortions(eatenServings, 'serving') })}
        isBusy={isPending}
        onPress={() => addEntries([entry], message, goBack)}
      />
    );
  }
  const params = { recipeId: recipe.id, servings, mealType: recipe.mealType };
  return (
    <Button
      label={t('recipe.addToDiary')}
      onPress={() => requireAccess(() => router.push({ pathname: '/nutrition/entry', params }))}
    />
  );
}

function RecipeTags({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation('nutrition');
  const fits = (restriction: 'vegan' | 'vegetarian' | (typeof TAGGED_RESTRICTIONS)[number]) =>
    fitsRestrictions(recipe, [restriction]);
  const restrictions = [fits('vegan') ? 'vegan' : 'vegetarian', ...TAGGED_RESTRICTIONS] as const;
  return (
    <View className="flex-row flex-wrap justify-center gap-1.5">
      {restrictions.filter(fits).map((restriction) => (
        <Tag key={restriction} label={t(`restrictions.${restriction}.name`)} />
      ))}
    </View>
  );
}

function RecipeDetails({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation(['nutrition', 'common']);
  const { locale } = useFormat();
  const { formatCount } = useNutritionFormat();
  const { dietaryRestrictions } = usePreferences();
  const parameters = useRouteParameters();
  const [servings, setServings] = useState(clamp(parameters.servings ?? 1, COOKED_SERVINGS_RANGE));
  const { name, steps } = getRecipeText(recipe, locale);
  const formatMinutes = (count: number) => t('common:minutes', { count });
  const times = [t('recipe.preparation', { minutes: formatMinutes(recipe.preparationMinutes) })];
  if (recipe.cookingMinutes > 0)
    times.push(t('recipe.cooking', { minutes: formatMinutes(recipe.cookingMinutes) }));

  return (
    <Screen
      header={<Header title={t(`mealTypes.${recipe.mealType}`)} />}
      footer={<LogButton recipe={recipe} servings={servings} />}
    >
      <View className="items-center gap-2">
        <RecipePicture recipe={recipe} size={208} />
        <Text variant="stat" role="heading" className="text-center">
          {name}
        </Text>
        <Text variant="secondary" className="text-center">
          {times.join(' · ')}
        </Text>
        <RecipeTags recipe={recipe} />
      </View>
      {!fitsRestrictions(recipe, dietaryRestrictions) && (
        <Notice tone="warning" message={t('recipe.notInDiet')} />
      )}
      <View className="gap-3">
        <View className="flex-row items-center justify-between">
          <Text variant="overline">{t('recipe.servings')}</Text>
          <Stepper
            label={t('recipe.servings')}
            value={servings}
            range={COOKED_SERVINGS_RANGE}
            step={SERVINGS_STEP}
            onChange={setServings}
          >
            <Text variant="stat" aria-live="polite" className="min-w-14 text-center">
              {formatCount(servings)}
            </Text>
          </Stepper>
        </View>
        <NutrientStats nutrients={calculateRecipeIntake(recipe, servings)} />
      </View>
      <Section title={t('recipe.ingredients')} className="gap-2">
        <IngredientList recipe={recipe} servings={servings} />
        <Text variant="hint">{t('recipe.pantry')}</Text>
      </Section>
      <Section title={t('recipe.steps')}>
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <Text variant="heading" tone="accent" className="min-w-5">
              {index + 1}
            </Text>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Section>
    </Screen>
  );
}

export function RecipeScreen(): ReactNode {
  const { t } = useTranslation('nutrition');
  const recipe = findRecipe(useRouteParameters().id ?? '');
  return (
    <NutritionGate>
      {recipe ? (
        <RecipeDetails recipe={recipe} />
      ) : (
        <Screen header={<Header title={t('recipe.title')} />}>
          <EmptyState
            icon={ChefHat}
            title={t('recipe.notFound.title')}
            message={t('recipe.notFound.message')}
          />
        </Screen>
      )}
    </NutritionGate>
  );
}
