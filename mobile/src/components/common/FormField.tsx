import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import TextField from './TextField';

type Props<Input extends FieldValues, Output> = ComponentProps<
  typeof TextField
> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

/** A TextField bound to a react-hook-form field. */
export default function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      enterKeyHint="done"
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
