import type { JobForm, Step } from '@hiring/domain/job-form';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useText } from '@/hooks/useText';
import { drafts, removeDraft, saveDraft } from '@/state/drafts';
import { showToast } from '@/state/toast';

export interface DraftKeeper {
  /** The form opened with what was stored. */
  wasRestored: boolean;
  save: () => void;
  reach: (step: Step) => void;
  markSent: () => void;
  /** The server has the job, so the draft goes for good. */
  finish: () => void;
}

function keeperOf(jobId: string, values: () => JobForm, untouched: JobForm, isEdit: boolean): DraftKeeper {
  const restored = drafts.get()[jobId];
  let step = restored?.step ?? 'Role';
  let wasSent = restored?.wasSent ?? false;
  let finished = false;

  function save(): void {
    if (finished) return;
    const form = values();
    // The profile's city is filled in by the app, perhaps late, and is no work of the employer's.
    const baseline = { ...untouched, cityId: untouched.cityId || form.cityId, own: form.own };
    const isTouched = Object.entries(baseline).some(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(form[name as keyof JobForm]),
    );
    if (isTouched || (!isEdit && (wasSent || restored))) saveDraft(jobId, { form, step, isEdit, wasSent });
    else if (drafts.get()[jobId]) removeDraft(jobId);
  }

  return {
    wasRestored: restored !== undefined,
    save,
    reach(reached) {
      step = reached;
      save();
    },
    markSent() {
      wasSent = true;
      save();
    },
    finish() {
      finished = true;
      removeDraft(jobId);
    },
  };
}

/** Writes the form to the device on every change, and says so on leaving. An untouched form leaves nothing. */
export function useDraft(
  jobId: string,
  { getValues, subscribe }: UseFormReturn<JobForm>,
  untouched: JobForm,
  isEdit: boolean,
): DraftKeeper {
  const t = useText();
  const [keeper] = useState(() => keeperOf(jobId, getValues, untouched, isEdit));
  useEffect(() => subscribe({ formState: { values: true }, callback: keeper.save }), [keeper, subscribe]);
  useEffect(
    () => () => {
      if (drafts.get()[jobId]) showToast(t(isEdit ? 'jobForm.editKept' : 'jobForm.draftSaved'));
    },
    [jobId, isEdit, t],
  );
  return keeper;
}
