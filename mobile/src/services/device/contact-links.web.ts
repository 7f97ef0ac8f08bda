/** False when the browser refuses the link. expo-linking would replace the app's own tab. */
export async function openLink(link: string): Promise<boolean> {
  try {
    window.open(link, link.startsWith('tel:') ? '_self' : '_blank', 'noopener,noreferrer');
    return true;
  } catch {
    return false;
  }
}

/** A browser cannot tell, and wa.me offers WhatsApp Web. */
export async function hasWhatsApp(): Promise<boolean> {
  return true;
}
