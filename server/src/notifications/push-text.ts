import type { Language } from '@hiring/domain/language';
import type { Notification } from '@hiring/domain/schemas/notification';

interface Wording {
  one(name: string): string;
  many(count: number): string;
}

// The Hindi avoids verbs that would need the worker's gender.
const WORDINGS: Record<Language, Record<Notification['kind'], Wording>> = {
  en: {
    new_applicant: { one: (name) => `${name} applied`, many: (count) => `${count} people applied` },
    new_match: { one: (name) => `New Smart Match: ${name}`, many: (count) => `${count} new Smart Matches` },
    video_ready: {
      one: (name) => `${name} recorded a video`,
      many: (count) => `${count} people recorded a video`,
    },
  },
  hi: {
    new_applicant: { one: (name) => `${name} ने आवेदन किया`, many: (count) => `${count} लोगों ने आवेदन किया` },
    new_match: { one: (name) => `नया स्मार्ट मैच: ${name}`, many: (count) => `${count} नए स्मार्ट मैच` },
    video_ready: { one: (name) => `${name} ने वीडियो भेजा`, many: (count) => `${count} लोगों ने वीडियो भेजा` },
  },
};

/** Names the worker when the news is about one, and otherwise says how many there are. */
export function pushText(
  kind: Notification['kind'],
  language: Language,
  nameOrCount: string | number,
): string {
  const wording = WORDINGS[language][kind];
  return typeof nameOrCount === 'string' ? wording.one(nameOrCount) : wording.many(nameOrCount);
}
