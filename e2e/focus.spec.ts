import { button, expect, openAs, test } from './support/app';

for (const [kind, opener] of [
  ['a sheet', 'Sort and narrow'],
  ['a confirmation', 'Close'],
]) {
  test(`${kind} holds the focus, and gives it back on Escape`, async ({ page, server }) => {
    const employer = await server.signIn();
    const job = await employer.postJob();
    await server.addApplicants(job.id, 3);
    await openAs(page, server, employer, `jobs/${job.id}`);
    await button(page, opener).press('Enter');
    const dialog = page.getByRole('dialog');
    await dialog.waitFor();

    const controls = await dialog.locator('[role=button], [role=radio], [role=checkbox]').count();
    for (const key of ['Tab', 'Shift+Tab']) {
      for (let presses = 0; presses < controls + 3; presses++) {
        await page.keyboard.press(key);
        await expect(dialog.locator(':focus')).toHaveCount(1);
      }
    }

    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
    await expect(button(page, opener)).toBeFocused();
  });
}
