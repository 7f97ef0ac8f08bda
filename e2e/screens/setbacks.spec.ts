import { button, expect, openAs, test } from '../support/app';
import { refuseLinks } from '../support/contact';
import { inspect } from '../support/inspect';
import { inEachLanguage } from '../support/languages';
import { field } from '../support/posting';
import { setPushPermission } from '../support/push';

inEachLanguage(({ applicants, common, contact, jobForm, jobs, notifications, video }) => {
  async function openApplicant(page, server, worker = {}) {
    const employer = await server.signIn();
    const job = await employer.postJob();
    const { id } = await server.addWorker(worker);
    await server.apply(job.id, id);
    await openAs(page, server, employer, `jobs/${job.id}/workers/${id}`);
    await button(page, contact.call).waitFor();
    return () => server.withdraw(job.id, id);
  }

  test('a phone without WhatsApp or a dialler', async ({ page, server }) => {
    await refuseLinks(page);
    await openApplicant(page, server);
    await button(page, contact.whatsApp).click();
    await expect(page.getByRole('heading', { name: contact.noWhatsApp })).toBeVisible();
    await inspect(page, 'no-whatsapp');
    await button(page.getByRole('dialog'), contact.call).click();
    await expect(page.getByRole('heading', { name: contact.noDialler })).toBeVisible();
    await inspect(page, 'no-dialler');
  });

  test('a requested video, and a decision made offline and then refused', async ({
    page,
    server,
    context,
  }) => {
    const withdraw = await openApplicant(page, server);
    await button(page, video.request).click();
    await button(page, video.requested).waitFor();
    await context.setOffline(true);
    await page.getByRole('status').filter({ hasText: common.offline }).waitFor();
    await button(page, applicants.decide.hired).click();
    await inspect(page, 'offline-decision');
    await withdraw();
    await context.setOffline(false);
    await button(page, common.dismiss).waitFor();
    await inspect(page, 'refused-decision');
  });

  test('the offer of notifications after publishing', async ({ page, server }) => {
    await setPushPermission(page, 'askable');
    const employer = await server.signIn();
    await openAs(page, server, employer, `jobs/${(await employer.postJob()).id}`);
    await button(page, jobs.postAgain).click();
    await button(page, jobForm.publish).click();
    await expect(page.getByText(notifications.offer)).toBeVisible();
    await inspect(page, 'push-offer');
  });

  test('the hint when notifications are denied', async ({ page, server }) => {
    await setPushPermission(page, 'blocked');
    await openAs(page, server, await server.signIn(), 'settings');
    await expect(button(page, notifications.openPhoneSettings)).toBeVisible();
    await inspect(page, 'push-denied');
  });

  test('a server that fails, and a form with errors', async ({ page, server }) => {
    const employer = await server.signIn();
    await server.fault({ path: '^/jobs', status: 500 });
    await openAs(page, server, employer);
    await expect(page.getByText(common.loadFailed)).toBeVisible();
    await inspect(page, 'load-failed');
    await server.clearFaults();
    await button(page, common.retry).click();
    await expect(page.getByText(jobs.empty.none.title)).toBeVisible();
    await inspect(page, 'no-jobs');

    await button(page, jobs.post).click();
    await page.getByRole('radio').nth(11).click();
    await button(page, common.next).click();
    await inspect(page, 'role-errors');
    await field(page, jobForm.customRole).fill('Tailor');
    await button(page, common.next).click();
    await field(page, jobForm.pay).fill('1,00,000');
    await page.getByText('₹1,00,000').last().scrollIntoViewIfNeeded();
    await inspect(page, 'unlikely-pay');
    await button(page, common.next).click();
    await button(page, jobForm.publish).click();
    await inspect(page, 'location-errors');
  });

  test('the crash screen', async ({ page, server }) => {
    await page.route('**/SignedInApp-*.js', (route) => route.abort());
    await openAs(page, server, await server.signIn());
    await expect(page.getByText(common.crashedTitle)).toBeVisible();
    await inspect(page, 'crashed');
  });
});
