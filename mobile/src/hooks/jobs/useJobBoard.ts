import { formOf, type JobForm } from '@hiring/domain/job-form';
import type { Job } from '@hiring/domain/schemas/job';
import { isSameJob, readJobForm } from '@hiring/domain/schemas/job-form';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { drafts, removeDraft, saveDraft, type Draft } from '@/state/drafts';
import { itemsOf } from '../paged';
import { useJobs, type JobTab } from './useJobs';

export interface ListedDraft {
  id: string;
  form: JobForm;
  savedAt: string;
  mayBeOnServer: boolean;
}

interface Board {
  /** Missing until the server has answered once. */
  counts: Partial<Record<JobTab, number>>;
  /** Undefined while it is not known what the tab holds. */
  rows: (Job | ListedDraft)[] | undefined;
  query: ReturnType<typeof useJobs>;
  refresh: () => Promise<unknown>;
}

/** A draft that both hold is listed once, as the device has it. */
function mergeDrafts(onDevice: Record<string, Draft>, onServer: Job[]): ListedDraft[] {
  const listed = new Map<string, ListedDraft>(
    onServer.map((job) => [
      job.id,
      { id: job.id, form: formOf(job), savedAt: job.updatedAt, mayBeOnServer: true },
    ]),
  );
  for (const [id, { form, savedAt, isEdit, wasSent }] of Object.entries(onDevice)) {
    if (!isEdit) listed.set(id, { id, form, savedAt, mayBeOnServer: wasSent || listed.has(id) });
  }
  return [...listed.values()].sort((a, b) => b.savedAt.localeCompare(a.savedAt));
}

/** After a Publish whose reply was lost the job turns up as active. Later changes to it become an edit. */
function settlePublishedDrafts(active: Job[]): void {
  for (const job of active) {
    const draft = drafts.get()[job.id];
    if (!draft) continue;
    const { fields } = readJobForm(draft.form, null);
    if (fields && isSameJob(fields, job)) removeDraft(job.id);
    else if (!draft.isEdit) saveDraft(job.id, { ...draft, isEdit: true });
  }
}

export function useJobBoard(tab: JobTab): Board {
  const focused = useIsFocused();
  // The form above this screen saves on every key, which must not render the list.
  const onDevice = drafts.useValue((all) => (focused ? all : null)) ?? drafts.get();
  const active = useJobs('active');
  const known = active.data?.pages[0]?.counts;
  const hasServerDrafts = known !== undefined && known.draft > 0;
  const lists = {
    active,
    draft: useJobs('draft', hasServerDrafts),
    closed: useJobs('closed', tab === 'closed'),
  };

  useEffect(() => {
    if (focused) settlePublishedDrafts(itemsOf(active.data));
  }, [focused, active.data]);

  const serverDrafts = hasServerDrafts ? itemsOf(lists.draft.data) : [];
  const allDrafts = mergeDrafts(onDevice, serverDrafts);
  const notLoaded = Math.max(0, (known?.draft ?? 0) - serverDrafts.length);
  const counts = {
    active: known?.active,
    draft: known || allDrafts.length > 0 ? allDrafts.length + notLoaded : undefined,
    closed: known && known.closed + known.filled,
  };

  const query = tab === 'draft' && !hasServerDrafts ? active : lists[tab];
  const rows = tab === 'draft' ? allDrafts : itemsOf(query.data);
  return {
    counts,
    rows: rows.length > 0 || query.data || counts[tab] === 0 ? rows : undefined,
    query,
    refresh: () => Promise.all([...new Set([active, query])].map((list) => list.refetch())),
  };
}
