import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Input extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A TextField bound to react-hook-form. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Holds the text as typed; a schema from useFieldSchemas parses it. */
export function FormNumberField<Input extends FieldValues, Output>({
  isInteger = false,
  ...props
}: FormFieldProps<Input, Output> & { isInteger?: boolean }): ReactNode {
  return (
    <FormTextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      selectTextOnFocus
      maxLength={12}
      {...props}
    />
  );
}
