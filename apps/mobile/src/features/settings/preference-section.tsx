import { LOCALES, UNIT_SYSTEMS } from '@aplomb/core';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import Salad from 'lucide-react-native/icons/salad';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { DietaryRestrictionsSheet } from '@/features/nutrition/dietary-restrictions-sheet';
import { useDietSummary } from '@/features/nutrition/use-diet-summary';
import { updateDeviceSettings, useDeviceSettings } from '@/hooks/use-device-settings';
import { usePreferences } from '@/hooks/use-preferences';

import { useSavePreferences } from './use-save-preferences';

export function PreferenceSection(): ReactNode {
  const { t } = useTranslation(['settings', 'nutrition', 'onboarding']);
  const { locale, units } = usePreferences();
  const dietSummary = useDietSummary();
  const savePreferences = useSavePreferences();
  const isSoundEnabled = useDeviceSettings((settings) => settings.isSoundEnabled);
  const [isDietSheetOpen, setIsDietSheetOpen] = useState(false);

  return (
    <Section title={t('sections.preferences')} className="gap-1">
      <View>
        <ListRow
          icon={Languages}
          title={t('language.title')}
          className="py-1.5"
          right={
            <SegmentedControl
              label={t('language.title')}
              options={LOCALES.map((value) => ({ value, label: t(`language.${value}`) }))}
              value={locale}
              onChange={(value) => savePreferences({ locale: value })}
              className="w-[54%] p-0.5"
            />
          }
        />
        <ListRow
          icon={Ruler}
          title={t('units.title')}
          className="py-1.5"
          right={
            <SegmentedControl
              label={t('units.title')}
              options={UNIT_SYSTEMS.map((value) => ({
                value,
                label: t(`onboarding:profile.unitSystems.${value}`),
              }))}
              value={units}
              onChange={(value) => savePreferences({ units: value })}
              className="w-[54%] p-0.5"
            />
          }
        />
        <SwitchRow
          icon={Volume}
          title={t('sound.title')}
          hint={t('sound.hint')}
          isOn={isSoundEnabled}
          onChange={(isOn) => updateDeviceSettings({ isSoundEnabled: isOn })}
        />
        <ListRow
          icon={Salad}
          title={t('nutrition:diet.title')}
          hint={dietSummary}
          onPress={() => setIsDietSheetOpen(true)}
        />
      </View>
      <DietaryRestrictionsSheet isOpen={isDietSheetOpen} onClose={() => setIsDietSheetOpen(false)} />
    </Section>
  );
}
