import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts } from '@/theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { mergeClasses } from './merge-classes';
import { IsInSheetContext } from './sheet';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.foreground,
    fontFamily: fonts.sans,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

interface InputBoxProps extends TextInputProps {
  hasError?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

function InputBox({ hasError = false, left, right, onBlur, style, ...props }: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-2 rounded-[10px] border border-rule bg-card px-3.5',
        isFocused && 'border-accent',
        hasError && 'border-danger',
      )}
    >
      {left}
      <Input
        style={[styles.input, style]}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {right}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="secondary" tone="danger" role="alert">
      {message}
    </Text>
  );
}

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus'> {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, unit, hint, error, className, ...props }: TextFieldProps): ReactNode {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="overline" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint ?? unit}
        hasError={Boolean(error)}
        right={
          unit !== undefined && (
            <Text variant="data" tone="muted">
              {unit}
            </Text>
          )
        }
        {...props}
      />
      <FieldError message={error} />
      {!error && hint !== undefined && <Text variant="hint">{hint}</Text>}
    </View>
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={100}
      left={<Icon icon={Search} size={18} tone="muted" />}
      right={
        props.value !== '' && (
          <IconButton
            icon={X}
            tone="muted"
            label={t('actions.clearSearch')}
            onPress={() => props.onChangeText('')}
            className="-mr-3"
          />
        )
      }
      {...props}
    />
  );
}
