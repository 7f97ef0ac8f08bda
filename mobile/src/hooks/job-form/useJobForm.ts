import { todayInIndia } from '@hiring/domain/calendar';
import {
  blankForm,
  formOf,
  formToPostAgain,
  STEP_FIELDS,
  type JobForm,
  type Step,
} from '@hiring/domain/job-form';
import type { Job } from '@hiring/domain/schemas/job';
import type { JobFields } from '@hiring/domain/schemas/job-fields';
import { readJobForm, type FormReading } from '@hiring/domain/schemas/job-form';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useAccount } from '@/hooks/account/useAccount';
import { drafts } from '@/state/drafts';
import { useDraft, type DraftKeeper } from './useDraft';

export type FieldName = keyof JobFields;

/** The form that the three steps share. It never changes, so that only fields render while typing. */
export interface OpenForm {
  jobId: string;
  /** The published job that is being changed, if any. */
  edited: Job | null;
  control: Control<JobForm>;
  draft: DraftKeeper;
  /** Applies one of the domain's changes, which may move several fields. */
  change: (rule: (form: JobForm) => JobForm) => void;
  read: () => FormReading;
  /** Shows the errors of these steps, and answers with the first field that has one. */
  check: (steps: readonly Step[]) => Promise<FieldName | undefined>;
  /** Shows the server's objections beside their fields, and answers likewise. */
  refuse: (messages: Record<string, string>) => FieldName | undefined;
  /** Throws away the changes to a published job. */
  discard: () => void;
}

export const OpenFormContext = createContext<OpenForm | null>(null);

export function useOpenForm(): OpenForm {
  const form = use(OpenFormContext);
  if (!form) throw new Error('A step must be inside the job form');
  return form;
}

const FIELDS = Object.values(STEP_FIELDS).flat();

function startingForm(jobId: string, source: Job | undefined, cityId: string): JobForm {
  if (!source) return blankForm(todayInIndia(), cityId);
  return source.id === jobId ? formOf(source) : formToPostAgain(source, todayInIndia());
}

export function useJobForm(jobId: string, source: Job | undefined): OpenForm {
  const profileCity = useAccount().data?.city ?? '';
  const [{ edited, untouched, defaultValues, readForm }] = useState(() => {
    const edited = source?.id === jobId && source.status !== 'draft' ? source : null;
    const untouched = startingForm(jobId, source, profileCity);
    return {
      edited,
      untouched,
      defaultValues: drafts.get()[jobId]?.form ?? untouched,
      // An edit may keep a start that has passed, but not choose one.
      readForm: (values: JobForm) =>
        readJobForm(values, values.startDate === edited?.startDate ? null : todayInIndia()),
    };
  });
  const form = useForm<JobForm>({
    defaultValues,
    resolver(values) {
      const problems = Object.entries(readForm(values).problems);
      const errors = Object.fromEntries(problems.map(([name, message]) => [name, { type: 'rule', message }]));
      return problems.length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const { control, getFieldState, getValues, setError, setValue, subscribe, trigger } = form;
  const draft = useDraft(jobId, form, untouched, edited !== null);

  // The profile may arrive after the form has opened.
  useEffect(() => {
    if (profileCity && !getValues('cityId')) setValue('cityId', profileCity);
  }, [profileCity, getValues, setValue]);

  // An error that is showing follows the form, whichever field mends it. New ones wait for Next.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          for (const name of FIELDS) {
            const shown = getFieldState(name).error;
            if (shown && shown.message !== readForm(getValues()).problems[name]) void trigger(name);
          }
        },
      }),
    [subscribe, getFieldState, getValues, readForm, trigger],
  );

  return useMemo(() => {
    const change: OpenForm['change'] = (rule) => {
      const before = getValues();
      for (const [name, value] of Object.entries(rule(before)) as [keyof JobForm, JobForm[keyof JobForm]][]) {
        if (value !== before[name]) setValue(name, value);
      }
    };
    return {
      jobId,
      edited,
      control,
      draft,
      change,
      read: () => readForm(getValues()),
      async check(steps) {
        const names = steps.flatMap((step) => STEP_FIELDS[step]);
        await trigger(names);
        return names.find((name) => getFieldState(name).invalid);
      },
      refuse(messages) {
        const names = FIELDS.filter((name) => messages[name]);
        for (const name of names) setError(name, { type: 'server', message: messages[name] });
        return names[0];
      },
      discard: () => change(() => untouched),
    };
  }, [
    jobId,
    edited,
    untouched,
    control,
    draft,
    readForm,
    getFieldState,
    getValues,
    setError,
    setValue,
    trigger,
  ]);
}
