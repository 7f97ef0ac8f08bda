/** expo-linking would replace the app's own tab. */
export async function openLink(link: string): Promise<boolean> {
  window.open(link, link.startsWith('tel:') ? '_self' : '_blank', 'noopener,noreferrer');
  return true;
}

/** A browser cannot tell, and wa.me offers WhatsApp Web. */
export async function hasWhatsApp(): Promise<boolean> {
  return true;
}
