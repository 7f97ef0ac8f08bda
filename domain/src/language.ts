export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The language for a locale tag or an Accept-Language header. */
export function languageOf(tag: string | null | undefined): Language {
  return /^hi\b/i.test(tag ?? '') ? 'hi' : 'en';
}
