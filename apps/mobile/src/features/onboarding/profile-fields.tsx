import { SEXES } from '@aplomb/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormNumberField } from '@/components/ui/form-field';
import { OptionRow } from '@/components/ui/option-row';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { FieldError, TextField } from '@/components/ui/text-field';
import { useFormat } from '@/i18n/use-format';
import type { ProfileForm } from './use-profile-form';

const ACTIVITY_LEVELS = [1, 2, 3, 4, 5] as const;
const ASSESSMENT_FIELDS = ['maxPushUps', 'maxPullUps', 'maxSquats'] as const;

function SexField({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController({ control: form.control, name: 'sex' });
  return (
    <Section title={t('profile.sex')} className="gap-1.5">
      <SegmentedControl<string>
        label={t('profile.sex')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`profile.sexes.${sex}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}

function AgeAndHeightFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { units, getUnitLabel } = useFormat();
  const { field, fieldState } = useController({ control: form.control, name: 'height' });
  const ageField = (
    <FormNumberField
      control={form.control}
      name="age"
      label={t('profile.age')}
      unit={t('profile.years')}
      isInteger
      className="flex-1"
    />
  );
  const mainHeightField = (
    <TextField
      label={t('profile.height')}
      unit={units === 'kg' ? getUnitLabel('cm') : t('profile.feet')}
      error={fieldState.error?.message}
      value={field.value.main}
      onChangeText={(main) => field.onChange({ ...field.value, main })}
      inputMode={units === 'kg' ? 'decimal' : 'numeric'}
      maxLength={12}
      className="flex-1"
    />
  );
  if (units === 'kg') {
    return (
      <View className="flex-row gap-3">
        {ageField}
        {mainHeightField}
      </View>
    );
  }
  return (
    <>
      <View className="flex-row">{ageField}</View>
      <View className="flex-row gap-3">
        {mainHeightField}
        <TextField
          label={t('profile.inches')}
          unit={getUnitLabel('in')}
          value={field.value.inches}
          onChangeText={(inches) => field.onChange({ ...field.value, inches })}
          inputMode="decimal"
          maxLength={12}
          className="flex-1"
        />
      </View>
    </>
  );
}

interface ProfileFieldsProps {
  form: ProfileForm;
  /** False once body weight comes from check-ins. */
  isStartWeightEditable: boolean;
}

export function BodyFields({ form, isStartWeightEditable }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const { units } = useFormat();
  return (
    <View className="gap-4">
      <SexField form={form} />
      <AgeAndHeightFields form={form} />
      <View className="flex-row gap-3">
        {isStartWeightEditable && (
          <FormNumberField
            control={form.control}
            name="startWeight"
            label={t('profile.startWeight')}
            unit={units}
            className="flex-1"
          />
        )}
        <FormNumberField
          control={form.control}
          name="targetWeight"
          label={t('profile.targetWeight')}
          unit={units}
          hint={isStartWeightEditable ? undefined : t('profile.weightFromCheckIns')}
          className="flex-1"
        />
      </View>
    </View>
  );
}

export function FitnessFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { field } = useController({ control: form.control, name: 'activityLevel' });
  return (
    <>
      <View role="radiogroup" aria-label={t('profile.activityLevel')}>
        {ACTIVITY_LEVELS.map((level) => (
          <OptionRow
            key={level}
            title={t(`profile.levels.${level}.title`)}
            hint={t(`profile.levels.${level}.hint`)}
            isSelected={field.value === level}
            onPress={() => field.onChange(level)}
          />
        ))}
      </View>
      <Section title={t('profile.assessment')} className="gap-2">
        <Text variant="secondary">{t('profile.assessmentHint')}</Text>
        <View className="flex-row gap-3">
          {ASSESSMENT_FIELDS.map((name) => (
            <FormNumberField
              key={name}
              control={form.control}
              name={name}
              label={t(`profile.${name}`)}
              isInteger
              className="flex-1"
            />
          ))}
        </View>
      </Section>
    </>
  );
}

export function ProfileFields(props: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <BodyFields {...props} />
      <Section title={t('profile.activityLevel')}>
        <FitnessFields form={props.form} />
      </Section>
    </>
  );
}
