// The rules for an applicant list, written plainly and without the server's or the domain's code.

export const PLACES = {
  home: { cityId: 'noida', lat: 28.58, lng: 77.33, points: 25 },
  near: { cityId: 'delhi', lat: 28.6, lng: 77.3, points: 10 },
  far: { cityId: 'mumbai', lat: 19.07, lng: 72.88, points: 0 },
};

export interface Person {
  id: string;
  name: string;
  locality: string;
  place: keyof typeof PLACES;
  skill: 'cooking' | 'driver';
  pay: { amount: number; unit: 'hour' | 'day' | 'month' };
  years: number;
  language: string;
  hasVideo: boolean;
  invited?: boolean;
  declined?: boolean;
  application?: { id: string; appliedAt: string; status: string; earlier: string[]; seen: boolean };
  outcomes: (string | null)[];
}
export type Applicant = Person & Required<Pick<Person, 'application'>>;

export interface View {
  filter: 'all' | 'new' | 'strong' | 'recommended';
  sort: 'best' | 'newest' | 'pay' | 'experience';
  q?: string;
  status?: string;
  video?: boolean;
  language?: string;
  contact?: 'none' | 'call_back' | 'no_answer';
}

const monthly = ({ pay }: Person) => pay.amount * { hour: 8 * 26, day: 26, month: 1 }[pay.unit];

/** On a cook's job in Noida that pays ₹800 a day. */
export const scoreOf = (person: Person) =>
  (person.skill === 'cooking' ? 60 : 0) +
  PLACES[person.place].points +
  (monthly(person) <= 800_00 * 26 ? 15 : 0);

const hasWithdrawn = ({ application }: Applicant) => application.status === 'withdrawn';

function inFilter(person: Applicant, filter: View['filter']) {
  if (filter === 'all') return true;
  if (hasWithdrawn(person)) return false;
  if (filter === 'new') return !person.application.seen;
  if (filter === 'strong') return scoreOf(person) >= 80;
  // With fewer than 50 workers, everyone who scores 50 is a match until they apply.
  return person.invited || scoreOf(person) >= 50;
}

function inNarrowing(person: Applicant, { q, status, video, language, contact }: View) {
  const texts = [person.name, person.locality, person.skill].map((text) => text.toLowerCase());
  return (
    (!q || texts.some((text) => text.includes(q.trim().toLowerCase()))) &&
    (!status || person.application.status === status) &&
    (video === undefined || person.hasVideo === video) &&
    (!language || person.language === language) &&
    (contact !== 'none' || person.outcomes.length === 0) &&
    (!contact || contact === 'none' || person.outcomes.findLast(Boolean) === contact)
  );
}

export function listed(people: Person[], view: View) {
  const merit = (person: Person) =>
    ({ best: scoreOf(person), newest: 0, pay: -monthly(person), experience: person.years })[view.sort];
  const tie = ({ application }: Applicant) => application.appliedAt + application.id;
  return people
    .filter((person): person is Applicant => person.application !== undefined)
    .filter((person) => inFilter(person, view.filter) && inNarrowing(person, view))
    .sort((a, b) => +hasWithdrawn(a) - +hasWithdrawn(b) || merit(b) - merit(a) || (tie(a) < tie(b) ? 1 : -1));
}

export function counted(people: Person[], view: View) {
  const filters = ['all', 'new', 'strong', 'recommended'] as const;
  return Object.fromEntries(filters.map((filter) => [filter, listed(people, { ...view, filter }).length]));
}

/** Makes an employer's decision, or says that it is not allowed. */
export function decideFor({ application }: Applicant, to: string) {
  const moves = { applied: ['shortlisted', 'rejected', 'hired'], shortlisted: ['rejected', 'hired'] };
  if (application.status === 'withdrawn') return false;
  if (to === application.earlier.at(-1)) application.earlier.pop();
  else if (moves[application.status]?.includes(to)) application.earlier.push(application.status);
  else if (to !== application.status) return false;
  application.status = to;
  return true;
}
