import { createRequire } from 'node:module';
import { test } from './app';

// The app's folder is CommonJS.
const load = createRequire(import.meta.url);

/** Declares `tests` once for each language, on a phone that is set to it. They get the app's strings. */
export function inEachLanguage(tests) {
  for (const language of ['en', 'hi']) {
    test.describe(language, () => {
      test.use({ locale: `${language}-IN` });
      tests(load(`../../mobile/src/locales/${language}/index.ts`)[language]);
    });
  }
}
