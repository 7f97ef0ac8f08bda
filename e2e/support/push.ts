/** A browser has no push permission to withhold, so the local push service answers with this one. */
export async function setPushPermission(page, permission) {
  await page.addInitScript((answer) => localStorage.setItem('demo.push-permission', answer), permission);
}
