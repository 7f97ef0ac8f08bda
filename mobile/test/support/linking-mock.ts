/** Answers as Android 11 does: any https link has a browser, and the dialler is hidden from the check. */
export const linkingOn = (device) => ({
  async canOpenURL(link) {
    if (!link.startsWith('whatsapp:')) return link.startsWith('https:');
    if (!device.hasWhatsApp && device.throwsOnUnknownScheme) throw new Error('Unable to open URL');
    return device.hasWhatsApp;
  },
  async openURL(link) {
    if (link.startsWith('tel:') && !device.hasDialler) throw new Error('No Activity found to handle Intent');
    device.openedLinks.push(link);
    return true;
  },
});
