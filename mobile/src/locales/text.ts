import type { Language } from '@hiring/domain/language';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';
import { hi } from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, hi: { translation: hi } },
  // Nothing here is HTML, and a name must come out as it went in.
  interpolation: { escapeValue: false },
});

export type Translate = TFunction;

/** Remembers the strings that take no values, or only numbers, since every render looks up dozens of them. */
function translatorFor(language: Language): Translate {
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  return ((key: string, values: object = {}) => {
    const given = Object.values(values);
    if (given.some((value) => typeof value !== 'number')) return translate(key, values);
    return (known[key + JSON.stringify(values)] ??= translate(key, values));
  }) as Translate;
}

const translators: Record<Language, Translate> = { en: translatorFor('en'), hi: translatorFor('hi') };

export function textIn(language: Language): Translate {
  return translators[language];
}
