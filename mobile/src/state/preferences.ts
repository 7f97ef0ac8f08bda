import { languageOf, type Language } from '@hiring/domain/language';
import { getLocales } from 'expo-localization';
import { stored } from '@/constants/storage';
import { createDeviceStore } from './device-store';

interface Preferences {
  /** Null follows the phone's language. */
  language: Language | null;
  /** Of WhatsApp messages. Null follows the app's language. */
  messageLanguage: Language | null;
}

export const usePreferences = createDeviceStore<Preferences>(stored.preferences, {
  language: null,
  messageLanguage: null,
});

const phoneLanguage = languageOf(getLocales()[0]?.languageTag);

export function appLanguage({ language }: Preferences = usePreferences.getState()): Language {
  return language ?? phoneLanguage;
}

export function chooseLanguage(language: Language): void {
  usePreferences.setState({ language });
}

export function messageLanguage(preferences: Preferences = usePreferences.getState()): Language {
  return preferences.messageLanguage ?? appLanguage(preferences);
}

export function chooseMessageLanguage(language: Language): void {
  usePreferences.setState({ messageLanguage: language });
}
