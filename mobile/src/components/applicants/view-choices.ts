import { APPLICANT_SORTS, CONTACT_STATES } from '@hiring/domain/applicant-view';
import type { ApplicantView } from '@hiring/domain/schemas/application';
import type { Format } from '@/locales/format';
import type { Translate } from '@/locales/text';

export interface ViewChoice {
  label: string;
  isOn: boolean;
  /** The change that turns it on, or off again. */
  toggle: Partial<ApplicantView>;
}

const STATUSES = ['applied', 'shortlisted', 'hired', 'rejected'] as const;

/** Every way to sort and narrow a list, in groups of which one choice holds at a time. Sorting is first. */
export function viewChoices(
  t: Translate,
  format: Format,
  view: ApplicantView,
  languages: string[],
): { title: string; choices: ViewChoice[] }[] {
  function choice<Key extends keyof ApplicantView>(
    key: Key,
    value: ApplicantView[Key],
    label: string,
  ): ViewChoice {
    const isOn = view[key] === value;
    const off = key === 'sort' ? 'best' : undefined;
    return { label, isOn, toggle: { [key]: isOn ? off : value } };
  }
  const spoken = [...new Set(view.language ? [...languages, view.language] : languages)];
  return [
    {
      title: t('applicants.sortBy'),
      choices: APPLICANT_SORTS.map((sort) => choice('sort', sort, t(`applicants.sort.${sort}`))),
    },
    {
      title: t('applicants.statusLabel'),
      choices: STATUSES.map((status) => choice('status', status, t(`applicants.status.${status}`))),
    },
    {
      title: t('applicants.contactLabel'),
      choices: CONTACT_STATES.map((state) => choice('contact', state, t(`applicants.contactState.${state}`))),
    },
    {
      title: t('applicants.videoLabel'),
      choices: [
        choice('video', true, t('applicants.hasVideo')),
        choice('video', false, t('applicants.noVideo')),
      ],
    },
    {
      title: t('applicants.speaks'),
      choices: spoken.map((language) => choice('language', language, format.spokenLanguage(language))),
    },
  ].filter(({ choices }) => choices.length > 0);
}
