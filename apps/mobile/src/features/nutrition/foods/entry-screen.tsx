import type { MealType } from '@aplomb/catalog';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { goBack, Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import type { CustomFood, FoodEntry } from '@/db/schema/nutrition';

import { saveFoodEntries } from '../data/food-entries';
import { useEntryContext } from '../data/queries';
import { NutritionGate } from '../nutrition-gate';
import { PendingScreen } from '../pending-screen';
import { useDiarySlot, useRouteParameters } from '../route-parameters';
import { useDayName } from '../use-day-name';
import { useEntryActions } from '../use-entry-actions';
import { usePaidWrite } from '../use-paid-write';
import { EntryForm } from './entry-form';
import {
  createEntryFields,
  getDefaultAmount,
  useFoodDescriptions,
  type FoodAmount,
  type FoodDescription,
} from './use-food-descriptions';

function MissingFood(): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState icon={SearchX} title={t('entry.notFound.title')} message={t('entry.notFound.message')} />
    </Screen>
  );
}

function getInitialAmount(
  food: FoodDescription,
  { servings, grams }: { servings?: number; grams?: number },
): FoodAmount {
  if (servings !== undefined && food.portion) return { servings, grams: servings * food.portion.grams };
  return grams === undefined ? getDefaultAmount(food) : { grams, servings: null };
}

function NewEntry({ customFoods }: { customFoods: readonly CustomFood[] }): ReactNode {
  const { t } = useTranslation('nutrition');
  const parameters = useRouteParameters();
  const slot = useDiarySlot();
  const dayName = useDayName(slot.date);
  const { addEntries, isPending } = useEntryActions();
  // One id for the screen's lifetime, so that a double tap writes one entry.
  const [id] = useState(() => randomUUID());
  const food = useFoodDescriptions().describeReference(parameters, customFoods);
  if (!food) return <MissingFood />;

  const addEntry = (amount: FoodAmount, mealType: MealType) =>
    addEntries(
      [{ id, date: slot.date, mealType, ...createEntryFields(food, amount) }],
      t('addFood.added', { name: food.name }),
      () => router.dismissTo('/nutrition'),
    );
  const editFood = () =>
    router.push({ pathname: '/nutrition/custom-food', params: { ...slot, id: parameters.customFoodId } });

  return (
    <EntryForm
      header={
        <Header
          overline={dayName}
          title={t('entry.addTitle')}
          right={
            food.reference.customFoodId && (
              <IconButton icon={Pencil} variant="outline" label={t('entry.editFood')} onPress={editFood} />
            )
          }
        />
      }
      food={food}
      initialAmount={getInitialAmount(food, parameters)}
      initialMealType={slot.mealType}
      submitLabel={t('entry.add')}
      isBusy={isPending}
      onSubmit={addEntry}
    />
  );
}

function ExistingEntry({
  entry,
  customFoods,
}: {
  entry: FoodEntry;
  customFoods: readonly CustomFood[];
}): ReactNode {
  const { t } = useTranslation(['nutrition', 'common']);
  const dayName = useDayName(entry.date);
  const { removeEntries } = useEntryActions();
  const { write, isPending } = usePaidWrite(saveFoodEntries);
  const food = useFoodDescriptions().describeEntry(entry, customFoods);
  const deleteEntry = () => removeEntries([entry], t('entry.deleted', { name: food.name }), goBack);
  const openRecipe = () =>
    router.push({
      pathname: '/nutrition/recipes/[id]',
      params: { id: entry.recipeId, servings: entry.servings ?? 1, date: entry.date },
    });

  return (
    <EntryForm
      header={
        <Header
          overline={dayName}
          title={t('entry.editTitle')}
          right={
            <IconButton
              icon={Trash}
              variant="outline"
              tone="danger"
              label={t('common:actions.delete')}
              onPress={deleteEntry}
            />
          }
        />
      }
      food={food}
      initialAmount={entry}
      initialMealType={entry.mealType}
      submitLabel={t('common:actions.save')}
      isBusy={isPending}
      onSubmit={(amount, mealType) =>
        write([{ ...entry, mealType, ...createEntryFields(food, amount) }], goBack)
      }
    >
      {entry.recipeId !== null && (
        <ListRow icon={BookOpen} title={t('entry.openRecipe')} onPress={openRecipe} />
      )}
    </EntryForm>
  );
}

function EntryEditor({
  entry,
  customFoods,
}: {
  entry: FoodEntry | null;
  customFoods: readonly CustomFood[];
}): ReactNode {
  // Kept from the first render, so that the form stays on screen while a deletion closes it.
  const [openedEntry] = useState(entry);
  return openedEntry ? (
    <ExistingEntry entry={openedEntry} customFoods={customFoods} />
  ) : (
    <NewEntry customFoods={customFoods} />
  );
}

/** Edits the entry `id`, or adds the food that the route refers to. */
export function EntryScreen(): ReactNode {
  const query = useEntryContext(useRouteParameters().id);
  return (
    <NutritionGate>
      {query.data ? <EntryEditor {...query.data} /> : <PendingScreen query={query} />}
    </NutritionGate>
  );
}
