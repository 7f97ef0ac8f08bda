import type { JobForm } from '@hiring/domain/job-form';
import { problemText } from '@hiring/domain/messages';
import { useController, useWatch, type UseControllerReturn } from 'react-hook-form';
import { useLanguage } from '@/hooks/useText';
import { useOpenForm, type FieldName } from './useJobForm';

interface Field<Name extends FieldName> {
  value: JobForm[Name];
  onChange: (value: JobForm[Name]) => void;
  error: string | undefined;
}

/** One field. Its component renders again only when this value or an error changes. */
export function useField<Name extends FieldName>(name: Name): Field<Name> {
  const language = useLanguage();
  const { field, fieldState }: UseControllerReturn<JobForm, Name> = useController({
    control: useOpenForm().control,
    name,
  });
  const { type, message } = fieldState.error ?? {};
  return {
    value: field.value as JobForm[Name],
    onChange: field.onChange,
    error: message && type === 'rule' ? problemText(message, language) : message,
  };
}

/** The values of these fields alone. */
export function useValues<Name extends FieldName>(...names: Name[]): Pick<JobForm, Name> {
  const values: unknown[] = useWatch({ control: useOpenForm().control, name: names as FieldName[] });
  return Object.fromEntries(names.map((name, index) => [name, values[index]])) as Pick<JobForm, Name>;
}
