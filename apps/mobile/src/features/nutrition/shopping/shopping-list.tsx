import { addDays, DAYS_PER_WEEK, type LocalDate, type ShoppingListItem } from '@aplomb/core';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SelectionMark } from '@/components/ui/option-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';
import { useServices } from '@/services/services';

import { useShoppingList } from '../data/queries';
import { saveShoppingCheck } from '../data/shopping-list';
import { FoodGlyph } from '../illustrations/pictures';
import { SectionScrollView } from '../section-scroll-view';
import { usePaidWrite } from '../use-paid-write';
import { resolveWeekStart, WeekSelector, type WeekChoice } from '../week-selector';
import { formatShoppingText, useAisles, type ShoppingLine } from './use-aisles';

function ShoppingRow({ line, onToggle }: { line: ShoppingLine; onToggle: () => void }): ReactNode {
  const { food, name, weight, countHint, checked } = line;
  const tone = checked ? 'muted' : 'foreground';
  return (
    <Touchable
      role="checkbox"
      label={`${name}, ${weight}`}
      accessibilityHint={countHint}
      aria-checked={checked}
      onPress={onToggle}
      className="min-h-14 flex-row items-center gap-3 border-b border-rule py-1.5"
    >
      <SelectionMark role="checkbox" isSelected={checked} />
      <FoodGlyph food={food} size={36} />
      <View className="flex-1">
        <Text variant="rowTitle" tone={tone} className={checked ? 'line-through' : undefined}>
          {name}
        </Text>
        {countHint !== undefined && <Text variant="hint">{countHint}</Text>}
      </View>
      <Text variant="data" tone={tone}>
        {weight}
      </Text>
    </Touchable>
  );
}

function WeekList({
  weekStart,
  items,
}: {
  weekStart: LocalDate;
  items: readonly ShoppingListItem[];
}): ReactNode {
  const { t } = useTranslation('nutrition');
  const { formatDate } = useFormat();
  const { textSharer } = useServices();
  const { write: saveCheck } = usePaidWrite(saveShoppingCheck);
  const aisles = useAisles(items);
  const dates = `${formatDate(weekStart, 'short')} – ${formatDate(addDays(weekStart, DAYS_PER_WEEK - 1), 'short')}`;
  const checkedCount = items.filter(({ checked }) => checked).length;
  const progress =
    checkedCount === items.length
      ? t('shopping.done')
      : t('shopping.progress', { checked: checkedCount, total: items.length });

  function shareList() {
    textSharer
      .shareText(formatShoppingText(t('shopping.shareTitle', { dates }), aisles))
      .catch(() => showToast({ message: t('shopping.shareFailed'), isError: true }));
  }

  if (items.length === 0)
    return (
      <EmptyState
        icon={ShoppingBasket}
        title={t('shopping.empty.title')}
        message={t('shopping.empty.message')}
      />
    );
  return (
    <>
      <View className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="overline">{dates}</Text>
            <Text variant="heading">{progress}</Text>
          </View>
          <Button
            label={t('shopping.share')}
            icon={Share}
            variant="tinted"
            size="small"
            onPress={shareList}
          />
        </View>
        <ProgressBar label={progress} fraction={checkedCount / items.length} />
      </View>
      {aisles.map(({ name, lines }) => (
        <Section key={name} title={name} className="gap-1">
          <View>
            {lines.map((line) => (
              <ShoppingRow
                key={line.food.id}
                line={line}
                onToggle={() =>
                  saveCheck({ weekStart, foodId: line.food.id, grams: line.grams, checked: !line.checked })
                }
              />
            ))}
          </View>
        </Section>
      ))}
      <Text variant="hint">{t('shopping.footer')}</Text>
    </>
  );
}

export function ShoppingList(): ReactNode {
  const [week, setWeek] = useState<WeekChoice>('current');
  const weekStart = resolveWeekStart(week, useToday());
  const query = useShoppingList(weekStart);
  return (
    <SectionScrollView>
      <WeekSelector value={week} onChange={setWeek} />
      <QueryState query={query} skeletonHeights={[56, 52, 52, 52, 52]}>
        {(items) => <WeekList weekStart={weekStart} items={items} />}
      </QueryState>
    </SectionScrollView>
  );
}
