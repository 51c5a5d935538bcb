import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.error?.message}
    />
  );
}
