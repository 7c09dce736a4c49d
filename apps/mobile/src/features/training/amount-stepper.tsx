import type { Measure } from '@aplomb/catalog';
import { getMeasureRange, parseAmountValue } from '@aplomb/core';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IsInSheetContext } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { colors, fonts } from '@/theme';

const styles = StyleSheet.create({
  input: {
    width: 132,
    height: 60,
    padding: 0,
    color: colors.foreground,
    fontFamily: fonts.display,
    fontSize: 56,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalidInput: { color: colors.danger },
});

interface AmountStepperProps {
  measure: Measure;
  isPerSide: boolean;
  /** As typed. parseAmountValue gives its value. */
  text: string;
  step?: number;
  onChangeText: (text: string) => void;
}

/** The reps or seconds of a set, changed with the buttons or typed. */
export function AmountStepper({
  measure,
  isPerSide,
  text,
  step,
  onChangeText,
}: AmountStepperProps): ReactNode {
  const { t } = useTranslation(['session', 'common']);
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const label = t(`measure.${measure}`);
  const range = getMeasureRange(measure);
  const value = parseAmountValue(text, measure);

  return (
    <View className="items-center gap-1">
      <Stepper
        label={label}
        size="large"
        value={value ?? range.min}
        range={range}
        step={step}
        onChange={(newValue) => onChangeText(String(newValue))}
      >
        <View className="items-center">
          <Input
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            inputMode="numeric"
            keyboardAppearance="dark"
            selectTextOnFocus
            selectionColor={colors.accent}
            maxLength={5}
            allowFontScaling={false}
            style={[styles.input, value === null && styles.invalidInput]}
          />
          <Text variant="overline" className="-mt-1 tracking-[1px]" maxFontSizeMultiplier={1.3}>
            {isPerSide ? t('amount.perSide', { amount: label }) : label}
          </Text>
        </View>
      </Stepper>
      <FieldError
        message={value === null ? t('common:validation.integer', { label, ...range }) : undefined}
      />
    </View>
  );
}
