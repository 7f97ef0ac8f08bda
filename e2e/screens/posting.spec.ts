import { button, openAs, test } from '../support/app';
import { inspect } from '../support/inspect';
import { inEachLanguage } from '../support/languages';
import { field, radio } from '../support/posting';

inEachLanguage(({ common, jobs, jobForm }) => {
  test('Jobs and the form', async ({ page, server }) => {
    const look = (name) => inspect(page, `posting-${name}`);
    const employer = await server.signIn();
    await server.addApplicants((await employer.postJob()).id, 3);
    for (let n = 0; n < 12; n++) await server.addWorker({ expectedPay: 600_00 + n * 30_00 });
    await openAs(page, server, employer);
    await page.getByText('Cook').waitFor();
    await look('jobs');
    await button(page, jobs.post).click();
    await page.getByRole('radio').nth(4).click();
    await look('role');
    await button(page, common.next).click();
    await radio(page, jobForm.preset.night).click();
    await field(page, jobForm.pay).fill('800');
    await look('schedule');
    await button(page, common.next).click();
    await field(page, jobForm.locality).fill('Sector');
    await look('location');
    await button(page, jobForm.leave).click();
    await page.getByRole('tab', { name: jobs.tab.draft }).click();
    await look('drafts');
    await button(page, new RegExp(`^${jobs.deleteDraft.split('{{')[0]}`)).click();
    await look('delete-draft');
    await button(page, common.cancel).click();
    await page.getByRole('tab', { name: jobs.tab.active }).click();
    await page.getByText('Cook').click();
    await button(page, jobs.move.closed.action).click();
    await look('close');
    await button(page, jobs.move.closed.confirm).click();
    await button(page, jobs.move.active.action).waitFor();
    await look('closed-job');
  });
});
