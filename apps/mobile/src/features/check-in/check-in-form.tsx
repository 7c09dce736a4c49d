import { getDisplayUnit, getWeekStart } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormNumberField } from '@/components/ui/form-field';
import { playHaptic } from '@/components/ui/haptics';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { CheckIn } from '@/db/schema/progress';
import { PhotoField } from '@/features/photos/photo-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useToday } from '@/hooks/use-today';
import { useFormat } from '@/i18n/use-format';
import { fonts } from '@/theme';

import type { CheckInOutcome } from './check-in-mutations';
import { EnergyField } from './energy-field';
import { useCheckInForm } from './use-check-in-form';
import { useLatestCheckIn } from './use-latest-check-in';
import { useSubmitCheckIn } from './use-submit-check-in';

const WEIGHT_INPUT_STYLE = { minHeight: 72, fontFamily: fonts.display, fontSize: 44 };

interface CheckInFormProps {
  /** Null for a new check-in. */
  editedCheckIn: CheckIn | null;
  onSaved: (outcome: CheckInOutcome) => void;
}

export function CheckInForm({ editedCheckIn, onSaved }: CheckInFormProps): ReactNode {
  const { t } = useTranslation(['checkIn', 'common']);
  const { units, formatDate, formatWeight, getUnitLabel } = useFormat();
  const today = useToday();
  const { data: latestCheckIn } = useLatestCheckIn();
  const { control, handleSubmit, setValue } = useCheckInForm(editedCheckIn);
  const { isDirty, isSubmitting } = useFormState({ control });
  const [photoUri, isStoredPhotoRemoved] = useWatch({ control, name: ['photoUri', 'isStoredPhotoRemoved'] });
  const submission = useSubmitCheckIn(editedCheckIn);
  useDiscardGuard(isDirty);

  const earlierCheckIn = editedCheckIn ? null : latestCheckIn;
  const replacedCheckIn =
    earlierCheckIn && getWeekStart(earlierCheckIn.date) === getWeekStart(today) ? earlierCheckIn : null;
  const storedPhotoId = (editedCheckIn ?? replacedCheckIn)?.photoId ?? null;

  const submit = handleSubmit(
    async (values) => {
      Keyboard.dismiss();
      try {
        const outcome = await submission.mutateAsync(values);
        if (outcome) onSaved(outcome);
      } catch {
        showToast({ message: t('common:saveFailed'), isError: true });
      }
    },
    () => playHaptic('error'),
  );

  function changePhoto(uri: string | null): void {
    setValue('photoUri', uri, { shouldDirty: true });
    setValue('isStoredPhotoRemoved', storedPhotoId !== null, { shouldDirty: true });
  }

  return (
    <Screen
      layout="form"
      header={
        <Header
          title={t(editedCheckIn ? 'editTitle' : 'title')}
          overline={formatDate(editedCheckIn?.date ?? today, 'full')}
        />
      }
      footer={<Button label={t('form.save')} isBusy={isSubmitting} onPress={() => void submit()} />}
      contentClassName="gap-5"
    >
      {replacedCheckIn && <Notice message={t('form.replacesEarlier')} />}
      <FormNumberField
        control={control}
        name="weightKg"
        label={t('form.weight')}
        unit={getUnitLabel(units)}
        style={WEIGHT_INPUT_STYLE}
        maxFontSizeMultiplier={1.3}
        hint={
          earlierCheckIn
            ? t('form.lastWeight', {
                weight: formatWeight(earlierCheckIn.weightKg),
                date: formatDate(earlierCheckIn.date, 'short'),
              })
            : t('form.weightHint')
        }
      />
      <EnergyField control={control} />
      <FormNumberField
        control={control}
        name="waistCm"
        label={t('form.optionalWaist')}
        unit={getUnitLabel(getDisplayUnit('length', units))}
        hint={t('form.waistHint')}
      />
      <Section title={t('form.optionalPhoto')} className="gap-1.5">
        <PhotoField
          value={photoUri}
          storedPhotoId={isStoredPhotoRemoved ? null : storedPhotoId}
          onChange={changePhoto}
        />
        <Text variant="hint">{t('form.photoHint')}</Text>
      </Section>
    </Screen>
  );
}
