import type { Language } from './language';
import { en } from './locales/en';
import { hi } from './locales/hi';

export type Problem = keyof typeof en.problems;
export type Refusal = keyof typeof en.refusals;

/** Typed input after reading: its value, or what is wrong with it. */
export type Reading<T> = { value: T; problem?: undefined } | { value?: undefined; problem: Problem };

const catalogues = { en, hi };

/** Schemas report a `Problem` as their message; anything else that they report reads as "not valid". */
export function problemText(problem: string, language: Language): string {
  const { problems } = catalogues[language];
  return Object.hasOwn(problems, problem) ? problems[problem as Problem] : problems.invalid;
}

export function refusalText(refusal: Refusal, language: Language): string {
  return catalogues[language].refusals[refusal];
}
