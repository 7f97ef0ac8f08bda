import { button, expect, openAs, test } from '../support/app';
import { inspect } from '../support/inspect';
import { inEachLanguage } from '../support/languages';

inEachLanguage((text) => {
  test('Sign-in and Profile setup', async ({ page, server }) => {
    const phone = '+919876543210';
    await page.goto(`${server.url}/app/`);
    await page.getByLabel(text.account.mobileNumber).fill(phone.slice(3));
    await inspect(page, 'sign-in');
    await button(page, text.account.sendCode).click();
    const code = page.getByLabel(text.account.code, { exact: true });
    await code.fill('04');
    await inspect(page, 'code');
    await code.fill(await server.codeFor(phone));
    await button(page, text.common.save).click();
    await inspect(page, 'profile-setup');
    await page.getByRole('combobox').click();
    await inspect(page, 'city-sheet');
    await page.getByLabel(text.common.searchCity).fill('luknow');
    await inspect(page, 'city-misspelt');
  });

  test('Smart Matches and Notifications', async ({ page, server }) => {
    await server.addWorker({ name: 'Sunita Devi' });
    await server.addWorker({ name: 'Lakshmi Venkataraman', cityId: 'chennai', lat: 13.08, lng: 80.27 });
    const employer = await server.signIn();
    const job = await employer.postJob();
    await openAs(page, server, employer, `jobs/${job.id}/matches`);
    await button(page, text.matches.invite).first().click();
    await expect(button(page, text.matches.invited)).toBeVisible();
    await inspect(page, 'matches');
    await button(page, text.matches.dismiss.replace('{{name}}', 'Lakshmi Venkataraman')).click();
    await inspect(page, 'dismiss-match');
    await server.apply(job.id, (await server.addWorker()).id);
    await page.goto(`${server.url}/app/notifications`);
    await expect(button(page, text.notifications.markAllRead)).toBeVisible();
    await inspect(page, 'notifications');
  });

  test('Settings', async ({ page, server }) => {
    await openAs(page, server, await server.signIn(), 'settings');
    await expect(page.getByRole('switch').first()).toBeChecked();
    await inspect(page, 'settings');
    for (const dialog of ['signOut', 'deleteAccount']) {
      await button(page, text.settings[dialog]).click();
      await inspect(page, dialog);
      await button(page, text.common.cancel).click();
    }
    await button(page, text.settings.editProfile).click();
    await page.getByLabel(text.account.yourName).fill('Sample Dhaba');
    await inspect(page, 'edit-profile');
    await button(page, text.common.back).click();
    await expect(button(page, text.settings.discard)).toBeVisible();
    await inspect(page, 'discard');
  });
});
