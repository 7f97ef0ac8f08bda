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

const translators: Record<Language, Translate> = { en: i18n.getFixedT('en'), hi: i18n.getFixedT('hi') };

export function textIn(language: Language): Translate {
  return translators[language];
}
