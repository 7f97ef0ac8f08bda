import type { Contact } from './schemas/contact';
import { cleanText } from './text';

export const CHANNELS = ['call', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

export const OUTCOMES = ['interested', 'no_answer', 'call_back', 'not_interested'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export function diallerLink(phone: string): string {
  return `tel:${phone}`;
}

/** WhatsApp takes the number as digits only. Cleaning drops half characters, which cannot be encoded. */
export function whatsAppLink(phone: string, text: string): string {
  return `https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(cleanText(text))}`;
}

/** A history, newest first, with `contact` added or corrected. A record without an outcome clears none. */
export function withContact(history: readonly Contact[], contact: Contact): Contact[] {
  const outcome = contact.outcome ?? history.find(({ id }) => id === contact.id)?.outcome ?? null;
  return [{ ...contact, outcome }, ...history.filter(({ id }) => id !== contact.id)].sort(
    (a, b) => Date.parse(b.at) - Date.parse(a.at),
  );
}

/** The latest outcome in a history. An attempt without one leaves the one before it standing. */
export function lastOutcomeOf(history: readonly Contact[]): Outcome | null {
  return history.find(({ outcome }) => outcome)?.outcome ?? null;
}
