import { button, expect, openAs, test } from '../support/app';
import { catchLinks } from '../support/contact';
import { inspect } from '../support/inspect';
import { inEachLanguage } from '../support/languages';

const WORKERS = [
  {
    name: 'Ravi Kumar',
    locality: 'Sector 62',
    skills: ['helper', 'cooking'],
    experienceYears: 6,
    videoUrl: 'https://videos.invalid/a.mp4',
  },
  {
    name: 'Sunita Devi',
    skills: ['cooking', 'cleaning'],
    experienceYears: 9,
    expectedPay: 900_00,
    languages: ['Hindi', 'Bhojpuri'],
    videoUrl: 'https://videos.invalid/b.mp4',
    videoDurationSec: 32,
  },
  {
    name: 'Imran Ali',
    cityId: 'ghaziabad',
    locality: '',
    lat: 28.66,
    lng: 77.43,
    expectedPay: 22_000_00,
    expectedPayUnit: 'month',
  },
  { name: 'Venkatalakshmi Subramaniam Iyer', skills: ['security_guard', 'driver'], experienceYears: 1 },
];

inEachLanguage(({ applicants, contact, common }) => {
  test('the applicant list, the profile and the contact sheets', async ({ page, server }) => {
    const look = (name) => inspect(page, name);
    const tap = (name) => button(page, name).click();
    await catchLinks(page);
    const employer = await server.signIn();
    const job = await employer.postJob({ headcount: 1 });
    await openAs(page, server, employer, `jobs/${job.id}`);
    await expect(page.getByText(applicants.emptyTitle.all)).toBeVisible();
    await look('applicants-empty');

    const workers = [];
    for (const overrides of WORKERS) {
      workers.push(await server.addWorker(overrides));
      await server.apply(job.id, workers.at(-1).id);
    }
    await server.withdraw(job.id, workers[3].id);
    await page.reload();
    await tap(contact.callName.replace('{{name}}', 'Sunita Devi'));
    await look('call-question');
    await tap(contact.outcome.interested);
    await look('call-next');
    await tap(contact.changeAnswer);
    await tap(contact.outcome.no_answer);
    await tap(common.done);

    await page.getByRole('button', { name: /^Sunita Devi,/ }).click();
    await look('worker-profile');
    await tap(contact.chooseMessage);
    await look('whatsapp-message');
    await tap(common.dismiss);
    await tap(applicants.decide.hired);
    await tap(applicants.addNote);
    await look('worker-profile-note');
    await tap(applicants.previous);
    await look('worker-profile-decided');
    await tap(applicants.takeBack.hired);
    await tap(common.back);
    await look('applicants');

    await tap(applicants.sortAndNarrow);
    await page.getByRole('checkbox', { name: applicants.status.applied }).click();
    await look('applicants-narrow');
    await tap(common.dismiss);
    await tap(applicants.selectSeveral);
    await page.getByRole('checkbox', { name: /^Ravi Kumar,/ }).click();
    await look('applicants-select');

    await page.goto(`${server.url}/app/jobs/${job.id}/workers/${workers[3].id}`);
    await expect(page.getByText(contact.withheld.withdrawn)).toBeVisible();
    await look('worker-profile-withdrawn');

    await server.eraseWorker(workers[2].id);
    await page.goto(`${server.url}/app/jobs/${job.id}/workers/${workers[2].id}`);
    await expect(page.getByText(contact.withheld.erased).first()).toBeVisible();
    await look('worker-profile-erased');

    await page.goto(`${server.url}/app/jobs/${job.id}`);
    await page.getByText(applicants.erasedName).scrollIntoViewIfNeeded();
    await page.waitForLoadState('networkidle');
    await server.apply(job.id, (await server.addWorker({ name: 'Asha Rani' })).id);
    await expect(button(page, applicants.arrivals_one.replace('{{count}}', '1'))).toBeVisible();
    await page.mouse.move(150, 500);
    await page.mouse.wheel(0, 2000);
    await look('applicants-arrival');
  });
});
