import { MEAL_TYPES } from '@aplomb/catalog';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { usePreferences } from '@/hooks/use-preferences';
import { useFormat } from '@/i18n/use-format';

import { useDietSummary } from '../use-diet-summary';
import { RecipeCard } from './recipe-card';
import { filterRecipes, NO_FILTERS, type RecipeFilters } from './recipe-filters';

export function RecipeBrowser(): ReactNode {
  const { t } = useTranslation('nutrition');
  const { locale } = useFormat();
  const { dietaryRestrictions } = usePreferences();
  const dietSummary = useDietSummary();
  const [filters, setFilters] = useState(NO_FILTERS);
  const recipes = filterRecipes(filters, dietaryRestrictions, locale);
  const updateFilters = (patch: Partial<RecipeFilters>) => setFilters({ ...filters, ...patch });

  return (
    <>
      <View className="gap-2 pb-2 pt-4">
        <View className="px-5">
          <SearchField
            label={t('recipes.search')}
            value={filters.query}
            onChangeText={(query) => updateFilters({ query })}
          />
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-5"
        >
          {MEAL_TYPES.map((mealType) => (
            <Chip
              key={mealType}
              label={t(`mealTypes.${mealType}`)}
              isSelected={filters.mealType === mealType}
              onPress={() => updateFilters({ mealType: filters.mealType === mealType ? null : mealType })}
            />
          ))}
          <Chip
            label={t('recipes.quick')}
            isSelected={filters.isQuick}
            onPress={() => updateFilters({ isQuick: !filters.isQuick })}
          />
          <Chip
            label={t('recipes.highProtein')}
            isSelected={filters.isHighProtein}
            onPress={() => updateFilters({ isHighProtein: !filters.isHighProtein })}
          />
        </ScrollView>
      </View>
      <FlashList
        // New filters start a new list, at its top.
        key={JSON.stringify(filters)}
        data={recipes}
        numColumns={2}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => <RecipeCard recipe={item} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 14, paddingBottom: 24 }}
        ListHeaderComponent={
          <Text variant="overline" aria-live="polite" className="p-1.5">
            {[
              t('recipes.count', { count: recipes.length }),
              ...(dietaryRestrictions.length > 0 ? [dietSummary] : []),
            ].join(' · ')}
          </Text>
        }
        ListEmptyComponent={
          <View className="p-1.5">
            <EmptyState
              icon={SearchX}
              title={t('recipes.empty.title')}
              message={t('recipes.empty.message')}
              action={{ label: t('recipes.empty.action'), onPress: () => setFilters(NO_FILTERS) }}
            />
          </View>
        }
      />
    </>
  );
}
