import type { Language } from '@hiring/domain/language';
import { textIn, type Translate } from '@/locales/text';
import { appLanguage, usePreferences } from '@/state/preferences';

export function useLanguage(): Language {
  return usePreferences(appLanguage);
}

export function useText(): Translate {
  return textIn(useLanguage());
}
