import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';

import { useUserFoods } from '../data/queries';
import { FoodRow } from '../food-row';
import { NutritionGate } from '../nutrition-gate';
import { useDiarySlot, type DiarySlot } from '../route-parameters';
import { useDayName } from '../use-day-name';
import { useEntryActions } from '../use-entry-actions';
import { useNutritionFormat } from '../use-nutrition-format';
import { FoodPicture } from './food-picture';
import { createEntryFields, useFoodDescriptions } from './use-food-descriptions';
import { useFoodList, type FoodChoice, type FoodListItem, type UserFoods } from './use-food-list';

function openCustomFoodForm(slot: DiarySlot, name: string) {
  router.push({ pathname: '/nutrition/custom-food', params: { ...slot, name: name.trim() } });
}

function ChoiceRow({
  choice,
  slot,
  onAdd,
}: {
  choice: FoodChoice;
  slot: DiarySlot;
  onAdd: (choice: FoodChoice) => void;
}): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatKcal } = useNutritionFormat();
  const { formatAmount } = useFoodDescriptions();
  const { food, amount } = choice;
  const { kcal, grams, servings } = createEntryFields(food, amount);
  const amountText = formatAmount(food, amount);
  const params = { ...slot, ...food.reference, ...(servings === null ? { grams } : { servings }) };
  return (
    <FoodRow
      picture={<FoodPicture food={food} size={44} />}
      title={food.name}
      hint={`${amountText} · ${formatKcal(kcal)}`}
      onPress={() => router.push({ pathname: '/nutrition/entry', params })}
      actions={
        <IconButton
          icon={Plus}
          variant="outline"
          tone="accent"
          label={t('addFood.quickAdd', { name: food.name, amount: amountText })}
          onPress={() => onAdd(choice)}
        />
      }
    />
  );
}

function FoodSearch({ slot, userFoods }: { slot: DiarySlot; userFoods: UserFoods }): ReactNode {
  const { t } = useTranslation('nutrition');
  const { addEntries } = useEntryActions();
  const listRef = useRef<FlashListRef<FoodListItem>>(null);
  const [query, setQuery] = useState('');
  // Fixed on opening, so that adding a food does not reorder the rows under the user's finger.
  const [recentEntries] = useState(userFoods.recentEntries);
  const items = useFoodList(query, { ...userFoods, recentEntries });

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function addChoice({ food, amount }: FoodChoice) {
    addEntries(
      [{ id: randomUUID(), ...slot, ...createEntryFields(food, amount) }],
      t('addFood.added', { name: food.name }),
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-2 pb-1">
        <View className="flex-1">
          <SearchField label={t('addFood.search')} value={query} onChangeText={changeQuery} autoFocus />
        </View>
        <IconButton
          icon={FilePlus}
          variant="outline"
          label={t('addFood.create')}
          onPress={() => openCustomFoodForm(slot, query)}
        />
      </View>
      <FlashList
        ref={listRef}
        data={items}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: 32 }}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text variant="overline" role="heading" className="pb-1 pt-4">
              {item}
            </Text>
          ) : (
            <ChoiceRow choice={item} slot={slot} onAdd={addChoice} />
          )
        }
        ListEmptyComponent={
          <View className="pt-4">
            <EmptyState
              icon={SearchX}
              title={t('addFood.empty.title')}
              message={t('addFood.empty.message', { query: query.trim() })}
              action={{ label: t('addFood.empty.action'), onPress: () => openCustomFoodForm(slot, query) }}
            />
          </View>
        }
      />
    </>
  );
}

export function AddFoodScreen(): ReactNode {
  const { t } = useTranslation('nutrition');
  const slot = useDiarySlot();
  const overline = `${useDayName(slot.date)} · ${t(`mealTypes.${slot.mealType}`)}`;
  const query = useUserFoods();
  return (
    <NutritionGate>
      <Screen
        header={<Header overline={overline} title={t('addFood.title')} />}
        layout="fixed"
        contentClassName="px-5"
      >
        <QueryState query={query} skeletonHeights={[50, 60, 60, 60]}>
          {(userFoods) => <FoodSearch slot={slot} userFoods={userFoods} />}
        </QueryState>
      </Screen>
    </NutritionGate>
  );
}
