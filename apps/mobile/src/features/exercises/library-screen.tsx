import { EQUIPMENT, getProgressionName, PATTERNS, type Exercise } from '@aplomb/catalog';
import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { useFormat } from '@/i18n/use-format';
import { DifficultyMeter } from './difficulty-meter';
import { ExerciseRow } from './exercise-row';
import { filterExercises, getMainEquipment, type ExerciseFilters } from './exercise-search';

const NO_FILTERS: ExerciseFilters = { query: '', pattern: null, equipment: null };

interface FilterChipsProps<Value> {
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onChange: (value: Value | null) => void;
}

function FilterChips<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5"
      contentContainerClassName="gap-2 px-5"
    >
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value === selectedValue ? null : value)}
        />
      ))}
    </ScrollView>
  );
}

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation(['exercises', 'common']);
  const { locale } = useFormat();
  const [filters, setFilters] = useState(NO_FILTERS);
  const exercises = filterExercises(filters, locale);
  const isGrouped = filters.query.trim() === '';

  function renderExercise({ item, index }: { item: Exercise; index: number }): ReactElement {
    return (
      <>
        {isGrouped && item.progressionId !== exercises[index - 1]?.progressionId && (
          <Text variant="overline" tone="accent" role="heading" className="pb-1 pt-5">
            {getProgressionName(item.progressionId, locale)}
          </Text>
        )}
        <ExerciseRow
          exerciseId={item.id}
          hint={getMainEquipment(item)
            .map((name) => t(`common:equipment.${name}`))
            .join(' · ')}
          right={<DifficultyMeter difficulty={item.difficulty} />}
        />
      </>
    );
  }

  return (
    <Screen
      layout="fixed"
      header={
        <Header overline={t('library.count', { count: exercises.length })} title={t('library.title')} />
      }
    >
      <View className="px-5 pb-2">
        <SearchField
          label={t('library.search')}
          value={filters.query}
          onChangeText={(query) => setFilters({ ...filters, query })}
        />
      </View>
      <FlashList
        data={exercises}
        keyExtractor={({ id }) => id}
        renderItem={renderExercise}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 32 }}
        ListHeaderComponent={
          <View className="gap-2">
            <FilterChips
              values={PATTERNS}
              selectedValue={filters.pattern}
              getLabel={(pattern) => t(`common:pattern.${pattern}`)}
              onChange={(pattern) => setFilters({ ...filters, pattern })}
            />
            <FilterChips
              values={EQUIPMENT}
              selectedValue={filters.equipment}
              getLabel={(equipment) => t(`common:equipment.${equipment}`)}
              onChange={(equipment) => setFilters({ ...filters, equipment })}
            />
          </View>
        }
        ListEmptyComponent={
          <View className="pt-5">
            <EmptyState
              icon={SearchX}
              title={t('library.empty.title')}
              message={t('library.empty.message')}
              action={{ label: t('library.empty.action'), onPress: () => setFilters(NO_FILTERS) }}
            />
          </View>
        }
      />
    </Screen>
  );
}
