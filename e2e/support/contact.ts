/** Keeps dialler and WhatsApp links inside the page. The returned function lists those opened so far. */
export async function catchLinks(page) {
  await page.addInitScript(() => {
    const opened = [];
    Object.assign(window, { opened, open: (link, target) => void opened.push({ link, target }) });
  });
  return () => page.evaluate('window.opened');
}

/** As a device does that has no app for them. */
export async function refuseLinks(page) {
  await page.addInitScript(() => {
    window.open = () => {
      throw new DOMException('Nothing opens this link', 'SyntaxError');
    };
  });
}
