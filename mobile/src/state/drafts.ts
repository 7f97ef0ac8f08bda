import type { JobForm, Step } from '@hiring/domain/job-form';
import { stored } from '@/constants/storage';
import { createAccountStore } from './account-store';

export interface Draft {
  form: JobForm;
  step: Step;
  savedAt: string;
  /** Unsaved changes to a published job, which wait behind its Edit button instead of under Draft. */
  isEdit: boolean;
  /** Publish was tried, so the server may hold this job too. */
  wasSent: boolean;
}

/** By job id. */
export const drafts = createAccountStore<Record<string, Draft>>(stored.drafts, {});

export function saveDraft(jobId: string, draft: Omit<Draft, 'savedAt'>): void {
  drafts.update((all) => ({ ...all, [jobId]: { ...draft, savedAt: new Date().toISOString() } }));
}

export function removeDraft(jobId: string): void {
  drafts.update((all) => Object.fromEntries(Object.entries(all).filter(([id]) => id !== jobId)));
}
