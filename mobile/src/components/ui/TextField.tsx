import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({
  label,
  optional,
  aside,
  error,
  ...input
}: FieldProps & InputProps): ReactElement {
  return (
    <Field label={label} optional={optional} aside={aside} error={error}>
      <Input label={label} invalid={Boolean(error)} {...input} />
    </Field>
  );
}
