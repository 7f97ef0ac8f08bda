import type { Application } from '@hiring/domain/schemas/application';
import type { Candidate } from '@hiring/domain/schemas/candidate';
import { decide, takesOn, type Decision } from '@hiring/domain/status';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { textIn } from '@/locales/text';
import { afterPaint } from '@/services/after-paint';
import { queueChanges } from '@/state/changes';
import { appLanguage } from '@/state/preferences';
import { hideToast, showToast } from '@/state/toast';

// What an employer does about an application. Each takes effect at once and reaches the server by the queue.

export interface Reviewed {
  application: Application;
  name: string;
  erased?: boolean;
}

export const VERDICTS = ['rejected', 'shortlisted', 'hired'] satisfies Decision[];
export type Verdict = (typeof VERDICTS)[number];

const about = ({ application: { id, jobId, workerId }, name }: Reviewed) =>
  ({ applicationId: id, jobId, workerId, name }) as const;

export function useMarkSeen(candidate: Candidate | undefined): void {
  const application = candidate?.application;
  const name = candidate?.worker.name ?? '';
  // Once for each opening, so that a mark that the server refuses is not sent for ever.
  const marked = useRef<string>(null);
  useEffect(() => {
    if (!application || application.seenByEmployer || application.status === 'withdrawn') return;
    if (marked.current === application.id) return;
    marked.current = application.id;
    // The mark redraws the list underneath, which must not hold up the profile's two paints.
    void afterPaint()
      .then(afterPaint)
      .then(() => queueChanges({ ...about({ application, name }), kind: 'seen' }));
  }, [application, name]);
}

export function saveNote(person: Reviewed, note: string): void {
  queueChanges({ ...about(person), kind: 'note', note });
}

export function canDecide({ application, erased }: Reviewed, to: Decision): boolean {
  return application.status !== to && decide(application, to) !== null && !(erased && takesOn(to));
}

export function queueDecision(person: Reviewed, to: Decision): void {
  // An earlier Undo would no longer start from the status that it remembers.
  hideToast();
  queueChanges({ ...about(person), kind: 'decision', from: person.application.status, to });
}

/** Decides for those of `people` whose status allows it, and offers Undo in a toast. */
export function decideWithUndo(people: Reviewed[], to: Verdict, onUndo?: () => void): void {
  const t = textIn(appLanguage());
  const decided = people.filter((one) => canDecide(one, to));
  const made = decided.map(
    (one) => ({ ...about(one), kind: 'decision', from: one.application.status, to }) as const,
  );
  queueChanges(...made);
  // A phone without a vibrator rejects.
  selectionAsync().catch(() => undefined);

  const message = t(`applicants.decided.${to}`, { count: decided.length, name: decided[0]?.name });
  const unchanged = people.length - decided.length;
  showToast(unchanged > 0 ? `${message} · ${t('applicants.unchanged', { count: unchanged })}` : message, {
    label: t('common.undo'),
    onPress() {
      queueChanges(...made.map((change) => ({ ...change, from: to, to: change.from as Decision })));
      onUndo?.();
    },
  });
}
