import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabHeader } from '@/components/ui/header';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { Diary } from './diary/diary';
import { MealPlan } from './meal-plan/meal-plan';
import { NutritionGate } from './nutrition-gate';
import { RecipeBrowser } from './recipes/recipe-browser';
import { ShoppingList } from './shopping/shopping-list';

const SECTION_NAMES = ['diary', 'mealPlan', 'recipes', 'shopping'] as const;
type SectionName = (typeof SECTION_NAMES)[number];

const SECTIONS: Record<SectionName, ComponentType> = {
  diary: Diary,
  mealPlan: MealPlan,
  recipes: RecipeBrowser,
  shopping: ShoppingList,
};

function SectionTabs({
  value,
  onChange,
}: {
  value: SectionName;
  onChange: (name: SectionName) => void;
}): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <View role="tablist" className="flex-row border-b border-rule px-5">
      {SECTION_NAMES.map((name) => (
        <Touchable
          key={name}
          role="tab"
          label={t(`sections.${name}`)}
          aria-selected={name === value}
          onPress={() => onChange(name)}
          className={mergeClasses(
            'shrink grow items-center justify-center border-b-2 px-1',
            name === value ? 'border-accent' : 'border-transparent',
          )}
        >
          <Text
            variant="rowTitle"
            tone={name === value ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            className="text-[14px]"
          >
            {t(`sections.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function NutritionScreen(): ReactNode {
  const { t } = useTranslation('nutrition');
  const [sectionName, setSectionName] = useState<SectionName>('diary');
  const ActiveSection = SECTIONS[sectionName];
  const header = <TabHeader title={t('title')} />;
  return (
    <NutritionGate header={header} isTab>
      <Screen header={header} layout="fixed" isTab>
        <SectionTabs value={sectionName} onChange={setSectionName} />
        <ActiveSection />
      </Screen>
    </NutritionGate>
  );
}
