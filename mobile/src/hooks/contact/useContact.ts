import {
  diallerLink,
  lastOutcomeOf,
  whatsAppLink,
  withContact,
  type Channel,
  type Outcome,
} from '@hiring/domain/contact';
import type { Employer } from '@hiring/domain/schemas/account';
import type { ApplicantView } from '@hiring/domain/schemas/application';
import type { Contact } from '@hiring/domain/schemas/contact';
import type { Job } from '@hiring/domain/schemas/job';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { knownCandidate } from '@/hooks/applicants/useCandidate';
import { keys } from '@/hooks/query-keys';
import { usualMessageKind, whatsAppMessage, type MessageKind } from '@/locales/whatsapp-message';
import { hasWhatsApp, openLink } from '@/services/device/contact-links';
import { queueChanges } from '@/state/changes';
import { closeContactSheet, showContactStep, unansweredCall, type Person } from '@/state/contact';
import { useOpenList } from '@/state/open-list';
import { messageLanguage } from '@/state/preferences';

export interface ContactActions {
  /** `view` is the list to go on with afterwards; by default the open one, if the person is in it. */
  call(person: Person, phone: string, view?: ApplicantView | null): Promise<void>;
  whatsApp(job: Job, person: Person, phone: string, kind?: MessageKind): Promise<void>;
  recordOutcome(person: Person, contact: Contact, outcome: Outcome): void;
}

const attempt = (channel: Channel): Contact => ({
  id: randomUUID(),
  channel,
  at: new Date().toISOString(),
  outcome: null,
});

function viewHolding({ jobId, workerId }: Person): ApplicantView | null {
  const { list } = useOpenList.getState();
  return list?.jobId === jobId && list.everShown.some((one) => one.workerId === workerId) ? list.view : null;
}

let opening = false;

/** A second tap while the first is still opening its app would record a second attempt. */
async function once(open: () => Promise<void>): Promise<void> {
  if (opening) return;
  opening = true;
  await open().finally(() => (opening = false));
}

function contactActions(client: QueryClient): ContactActions {
  function record({ jobId, workerId, name }: Person, contact: Contact): void {
    const history = withContact(knownCandidate(client, jobId, workerId)?.contacts ?? [], contact);
    const lastOutcome = lastOutcomeOf(history);
    queueChanges({ kind: 'contact', jobId, workerId, name, contact, lastOutcome });
  }

  return {
    call: ({ jobId, workerId, name }, phone, view) =>
      once(async () => {
        const person = { jobId, workerId, name };
        if (!(await openLink(diallerLink(phone))))
          return showContactStep({ ...person, phone, kind: 'noDialler' });
        const contact = attempt('call');
        record(person, contact);
        // The question waits behind the dialler, so it is there on return however the phone reports that.
        unansweredCall.update(() => ({ ...person, contact, view: view ?? viewHolding(person) }));
        closeContactSheet();
      }),
    whatsApp: (job, person, phone, chosen) =>
      once(async () => {
        const kind = chosen ?? usualMessageKind(knownCandidate(client, job.id, person.workerId));
        const employer = client.getQueryData<Employer>(keys.account);
        const text = whatsAppMessage({ job, workerName: person.name, employer }, kind, messageLanguage());
        const opened = (await hasWhatsApp()) && (await openLink(whatsAppLink(phone, text)));
        if (opened) record(person, attempt('whatsapp'));
        showContactStep(opened ? null : { ...person, phone, kind: 'noWhatsApp' });
      }),
    recordOutcome: (person, contact, outcome) => record(person, { ...contact, outcome }),
  };
}

export function useContact(): ContactActions {
  const client = useQueryClient();
  return useMemo(() => contactActions(client), [client]);
}
