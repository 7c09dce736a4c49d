import { DIETARY_RESTRICTIONS, listAllowedRecipes, type DietaryRestriction } from '@aplomb/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/features/paywall/use-access';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { usePreferences, useUpdatePreferences } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';

import { applyRestrictionChange } from './data/meal-planning';

function RestrictionsForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation(['nutrition', 'common']);
  const today = useToday();
  const { isEntitled } = useAccess();
  const previousRestrictions = usePreferences().dietaryRestrictions;
  const [restrictions, setRestrictions] = useState(previousRestrictions);
  const preferencesUpdate = useUpdatePreferences();
  const mealUpdate = useLocalMutation(applyRestrictionChange);

  function toggleRestriction(toggled: DietaryRestriction) {
    setRestrictions(
      DIETARY_RESTRICTIONS.filter(
        (restriction) => restrictions.includes(restriction) !== (restriction === toggled),
      ),
    );
  }

  function saveRestrictions() {
    if (restrictions.join() === previousRestrictions.join()) return onSaved();
    preferencesUpdate.mutate(
      { dietaryRestrictions: restrictions },
      {
        onSuccess: () =>
          isEntitled ? mealUpdate.mutate({ today, previousRestrictions }, { onSuccess: onSaved }) : onSaved(),
      },
    );
  }

  return (
    <>
      <View>
        {DIETARY_RESTRICTIONS.map((restriction) => (
          <OptionRow
            key={restriction}
            role="checkbox"
            title={t(`restrictions.${restriction}.name`)}
            hint={t(`restrictions.${restriction}.hint`)}
            isSelected={restrictions.includes(restriction)}
            onPress={() => toggleRestriction(restriction)}
          />
        ))}
      </View>
      <Text variant="hint" aria-live="polite">
        {t('diet.effect', { count: listAllowedRecipes(restrictions).length })}
      </Text>
      {(preferencesUpdate.isError || mealUpdate.isError) && (
        <Notice tone="danger" message={t('common:saveFailed')} />
      )}
      <Button
        label={t('common:actions.save')}
        onPress={saveRestrictions}
        isBusy={preferencesUpdate.isPending || mealUpdate.isPending}
      />
    </>
  );
}

export function DietaryRestrictionsSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('nutrition');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('diet.title')}>
      <RestrictionsForm onSaved={onClose} />
    </Sheet>
  );
}
