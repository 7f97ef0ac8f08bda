import type { Language } from '@hiring/domain/language';
import type { Employer } from '@hiring/domain/schemas/account';
import type { Candidate } from '@hiring/domain/schemas/candidate';
import type { Job } from '@hiring/domain/schemas/job';
import { todayInIndia } from '@hiring/domain/calendar';
import { formatIn } from './format';
import { textIn } from './text';

export const MESSAGE_KINDS = ['introduce', 'trial', 'confirm'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** Someone who is hired is told so, not asked whether they are interested. */
export function usualMessageKind(candidate: Candidate | undefined): MessageKind {
  return candidate?.application?.status === 'hired' ? 'confirm' : 'introduce';
}

/** The name to greet someone by. Initials and short titles, as in "Md Irfan", are no name by themselves. */
export function callingName(name: string): string {
  const [first = ''] = name.split(' ');
  return first.length < 3 || /\.$|^(mohd|smt|shri)$/i.test(first) ? name : first;
}

interface Parts {
  job: Job;
  workerName: string;
  /** Missing only if the account has never loaded on this phone. */
  employer: Employer | undefined;
}

export function whatsAppMessage(
  { job, workerName, employer }: Parts,
  kind: MessageKind,
  language: Language,
): string {
  const t = textIn(language);
  const format = formatIn(language);
  const business = employer?.type === 'business' ? employer.businessName : null;
  const greeting = employer ? (business ? 'business' : 'person') : 'unsigned';
  const isOneDay = job.endDate === job.startDate;
  const start = job.startDate < todayInIndia() ? 'started' : 'starts';
  const days = { days: format.workingDays(job.days), day: job.endDate && format.day(job.endDate) };
  // The sentences are joined, not nested, so that a title is never read as a placeholder.
  return [
    t(`contact.message.greeting.${greeting}`, {
      name: callingName(workerName),
      sender: employer?.name,
      business,
    }),
    t(`contact.message.opening.${kind}`, { title: job.title, place: format.place(job) }),
    t('contact.message.terms', {
      pay: format.payInWords(job.payAmount, job.payUnit),
      from: format.time(job.startTime),
      to: format.time(job.endTime),
      start: t(`contact.message.${isOneDay ? 'oneDay' : start}`, { day: format.day(job.startDate) }),
    }),
    !isOneDay && t(job.endDate ? 'contact.message.daysUntil' : 'contact.message.days', days),
    t(`contact.message.closing.${kind}`),
  ]
    .filter(Boolean)
    .join(' ');
}
