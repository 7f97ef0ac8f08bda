import * as z from 'zod/mini';
import { findCity } from '../cities';
import { LIMITS } from '../limits';
import type { Problem, Reading } from '../messages';
import { PAY_UNITS } from '../pay';
import { readMobile } from '../phone';
import { CATEGORIES } from '../roles';
import { characterCount, cleanLine, cleanText } from '../text';

/** Has a check report a known problem, which `problemText` puts into words. */
export function because(problem: Problem): { error: Problem } {
  return { error: problem };
}

/** Typed text that one of the domain's readers turns into a value. */
export function typedAs<T>(
  read: (typed: string) => Reading<T>,
  missing: Problem,
): z.ZodMiniPipe<z.ZodMiniString<string>, z.ZodMiniTransform<T, string>> {
  return z.pipe(
    z.string(because(missing)),
    z.transform((input: string, payload) => {
      const { value, problem } = read(input);
      if (problem) payload.issues.push({ code: 'custom', message: problem, input });
      return value as T;
    }),
  );
}

const atMost = (max: number, problem: Problem): z.core.$ZodCheck<string> =>
  z.refine<string>((text) => characterCount(text) <= max, because(problem));

/** One trimmed line, which may be empty. */
export function line(max: number, tooLong: Problem): z.ZodMiniString<string> {
  return z.string().check(z.overwrite(cleanLine), atMost(max, tooLong));
}

export function requiredLine(max: number, missing: Problem, tooLong: Problem): z.ZodMiniString<string> {
  return z
    .string(because(missing))
    .check(z.overwrite(cleanLine), z.minLength(1, because(missing)), atMost(max, tooLong));
}

export function paragraph(max: number): z.ZodMiniString<string> {
  return z.string().check(z.overwrite(cleanText), atMost(max, 'text_too_long'));
}

/** Text that was left empty is stored as null. */
export function emptyAsNull(text: z.ZodMiniString<string>): z.ZodMiniNullable<z.ZodMiniString<string>> {
  return z.nullable(text).check(z.overwrite<string | null>((value) => value || null));
}

// Ids are compared as text in places, and PostgreSQL answers in lower case.
export const id = z.guid().check(z.toLowerCase());
export const mobile = typedAs(readMobile, 'phone_required');
export const category = z.enum(CATEGORIES, because('category_required'));
export const payUnit = z.enum(PAY_UNITS);

export const cityId = z
  .string(because('city_required'))
  .check(z.refine((value) => findCity(value) !== undefined, because('city_required')));

export const paise = z
  .int(because('pay_unclear'))
  .check(z.positive(because('pay_not_positive')), z.maximum(LIMITS.payPaise, because('pay_too_high')));
