import type { Change } from '@hiring/domain/applicant-change';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { stored } from '@/constants/storage';
import { createAccountStore } from './account-store';

/** `name` is the worker's, to say whose change was refused. */
type Named = Change & { name: string };
export type QueuedChange = Named & { key: string };
export type RefusedChange = QueuedChange & { reason: string };

/** What the server has yet to hear, oldest first, and what it refused that the employer has yet to read. */
export const changes = createAccountStore<{ waiting: QueuedChange[]; refused: RefusedChange[] }>(
  stored.changes,
  { waiting: [], refused: [] },
);

/** How many times in a row sending has failed. */
export const useSending = create(() => ({ failures: 0 }));

export function queueChanges(...added: Named[]): void {
  const isRewritten = (old: Change): boolean =>
    old.kind === 'note' &&
    added.some((one) => one.kind === 'note' && one.applicationId === old.applicationId);
  changes.update(({ waiting, refused }) => ({
    refused,
    waiting: [
      ...waiting.filter((old) => !isRewritten(old)),
      ...added.map((one) => ({ ...one, key: randomUUID() })),
    ],
  }));
}

export function settleChanges(answered: QueuedChange[], refusals: RefusedChange[]): void {
  changes.update(({ waiting, refused }) => ({
    waiting: waiting.filter(({ key }) => !answered.some((one) => one.key === key)),
    // Nobody asked for "seen", so its refusal is no news.
    refused: [...refused, ...refusals.filter(({ kind }) => kind !== 'seen')],
  }));
}

export function dismissRefusal(read: RefusedChange): void {
  changes.update(({ waiting, refused }) => ({ waiting, refused: refused.filter((one) => one !== read) }));
}

export function retrySending(): void {
  useSending.setState({ failures: 0 });
}
