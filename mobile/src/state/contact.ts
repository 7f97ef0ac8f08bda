import type { Outcome } from '@hiring/domain/contact';
import type { ApplicantView } from '@hiring/domain/schemas/application';
import type { Contact } from '@hiring/domain/schemas/contact';
import { create } from 'zustand';
import { stored } from '@/constants/storage';
import { createAccountStore } from './account-store';

export interface Person {
  jobId: string;
  workerId: string;
  name: string;
}

export interface Call extends Person {
  contact: Contact;
  /** The list that the call was made from. */
  view: ApplicantView | null;
}

/** The call that has yet to be asked about. It is stored because phones end apps during calls. */
export const unansweredCall = createAccountStore<Call | null>(stored.unansweredCall, null);

export type ContactStep =
  | ({ kind: 'noWhatsApp' | 'noDialler' | 'message'; phone: string } & Person)
  | ({ kind: 'correct'; contact: Contact } & Person);

interface ContactSheet {
  /** The call whose outcome was just given. */
  answered: { call: Call; outcome: Outcome } | null;
  /** Shown in front of `answered`, which comes back when it closes. */
  step: ContactStep | null;
}

export const useContactSheet = create<ContactSheet>(() => ({ answered: null, step: null }));

export function showContactStep(step: ContactStep | null): void {
  useContactSheet.setState({ step });
}

export function closeContactSheet(): void {
  useContactSheet.setState({ answered: null, step: null });
}
