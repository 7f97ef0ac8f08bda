import { canOpenURL, openURL } from 'expo-linking';

/** False when no app takes the link. Android 11 hides the dialler from `canOpenURL`, so nothing asks first. */
export function openLink(link: string): Promise<boolean> {
  return openURL(link).then(
    () => true,
    () => false,
  );
}

/** Any browser can open a wa.me link, so only WhatsApp's own scheme shows that it is installed. */
export function hasWhatsApp(): Promise<boolean> {
  return canOpenURL('whatsapp://send').catch(() => false);
}
