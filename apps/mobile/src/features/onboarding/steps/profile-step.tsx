import { UNIT_SYSTEMS, type UnitSystem } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { updateDeviceSettings } from '@/hooks/use-device-settings';
import { useUpdatePreferences } from '@/hooks/use-preferences';
import { createFormatter } from '@/i18n/formatter';
import { useFormat } from '@/i18n/use-format';
import { useOnboardingDraft } from '../draft-store';
import { LiveTargetAdvice } from '../live-target-advice';
import { BodyFields } from '../profile-fields';
import { goToNextStep, StepFrame } from '../step-frame';
import { useDraftProfileForm } from '../use-draft-profile-form';
import { convertProfileInput } from '../use-profile-form';

export function ProfileStep(): ReactNode {
  const { t } = useTranslation('onboarding');
  const format = useFormat();
  const form = useDraftProfileForm();
  const updatePreferences = useUpdatePreferences();
  const isRegeneration = useOnboardingDraft((draft) => draft.isRegeneration);

  function changeUnits(units: UnitSystem): void {
    if (units === format.units) return;
    form.reset(convertProfileInput(form.getValues(), format, createFormatter(format.locale, units)));
    updateDeviceSettings({ units });
    updatePreferences.mutate({ units });
  }

  // The level step's fields are validated there.
  const submit = form.handleSubmit(goToNextStep, (errors) => {
    if (!errors.sex && !errors.age && !errors.height && !errors.startWeight && !errors.targetWeight)
      goToNextStep();
  });

  return (
    <StepFrame step="profile" isForm button={{ onPress: () => submit() }}>
      <SegmentedControl
        label={t('profile.units')}
        options={UNIT_SYSTEMS.map((units) => ({ value: units, label: t(`profile.unitSystems.${units}`) }))}
        value={format.units}
        onChange={changeUnits}
      />
      <BodyFields form={form} isStartWeightEditable={!isRegeneration} />
      <LiveTargetAdvice form={form} />
    </StepFrame>
  );
}
