import { citiesNamed } from './city-search';
import { skillsSearchedBy } from './role-search';
import type { Category } from './roles';
import type { Worker } from './schemas/worker';
import { looseKey, searchKey } from './text';

/** One word of a search. It finds a worker by their name or locality, by a skill, or by their city. */
export interface SearchTerm {
  text: string;
  skills: Category[];
  cityIds: string[];
}

// A number stays with the word before it, or "sector 6" would find Sector 16.
const BETWEEN_WORDS = /[ ,]+(?![ ,.-]*\d)[ ,.-]*/;

function termOf(words: string): SearchTerm {
  return {
    text: looseKey(words),
    skills: skillsSearchedBy(words),
    cityIds: citiesNamed(words).map(({ id }) => id),
  };
}

/** A worker must fit every term, in any order. A role or city of several words is one term. */
export function searchTerms(query: string): SearchTerm[] {
  const key = searchKey(query);
  if (key === '') return [];
  const whole = termOf(key);
  const words = key.split(BETWEEN_WORDS).filter(Boolean);
  return words.length < 2 || whole.skills.length + whole.cityIds.length > 0 ? [whole] : words.map(termOf);
}

export function fitsTerm(worker: Worker, { text, skills, cityIds }: SearchTerm): boolean {
  return (
    [worker.name, worker.locality].some((own) => looseKey(own).includes(text)) ||
    worker.skills.some((skill) => skills.includes(skill)) ||
    cityIds.includes(worker.cityId)
  );
}
