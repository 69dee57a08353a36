import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';
import { formatFieldError } from '@/constants/strings/network';

type FormFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error && formatFieldError(fieldState.error.message)}
    />
  );
}
