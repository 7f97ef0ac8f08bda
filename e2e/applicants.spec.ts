import { button, expect, openAs, test } from './support/app';
import { catchLinks } from './support/contact';

const rows = (page) => page.getByRole('button', { name: /% match/ });

async function openJob(page, server, applicants, overrides = {}) {
  const employer = await server.signIn();
  const job = await employer.postJob(overrides);
  await server.addApplicants(job.id, applicants);
  await openAs(page, server, employer, `jobs/${job.id}`);
  await expect(page.getByRole('tab', { name: `All, ${applicants}` })).toBeVisible();
  const list = (query) => employer.call('GET', `/jobs/${job.id}/applicants?limit=100&${query}`);
  return { employer, job, list };
}

async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
}

test('300 applicants are worked down to 40 hires, partly offline', async ({ page, server }) => {
  const { employer, job, list } = await openJob(page, server, 300, { headcount: 40 });
  const best = (await list('')).items.slice(0, 60);
  await page.getByRole('tab', { name: 'New' }).click();
  await expect
    .poll(async () => (await server.requests()).some(({ url }) => url.includes('filter=new')))
    .toBe(true);
  await rows(page).first().click();

  for (const [index, { worker }] of best.entries()) {
    await expect(page.getByText(`${index + 1} of 300`)).toBeVisible();
    await expect(page.getByRole('heading', { name: worker.name })).toBeVisible();
    if (index === 10) await goOffline(page);
    if (index === 35) await page.context().setOffline(false);
    await button(page, index % 3 === 0 ? 'Reject' : 'Hire').click();
  }

  await expect(page.getByText('Cook · 40 of 40 hired')).toBeVisible();
  await expect(button(page, 'Mark filled')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'New, 239' })).toBeVisible();

  await expect
    .poll(() => employer.call('GET', `/jobs/${job.id}`))
    .toMatchObject({ hiredCount: 40, newApplicantCount: 239 });
  const ids = (applicants) => applicants.map(({ id }) => id);
  expect(ids((await list('status=hired')).items)).toEqual(ids(best.filter((_, index) => index % 3 > 0)));
  const pages = (await server.requests()).filter(({ url }) => /filter=new.*limit=50/.test(url));
  expect(pages).toHaveLength(2);
});

test('a double tap on Hire hires one person', async ({ page, server }) => {
  const { list } = await openJob(page, server, 5);
  await rows(page).first().click();
  await button(page, 'Hire').dblclick({ delay: 60 });
  await button(page, 'Reject').click();
  await expect.poll(async () => (await list('status=rejected')).counts.all).toBe(1);
  expect((await list('status=hired')).counts.all).toBe(1);
});

test('the list keeps its place behind a profile, and holds still when someone applies', async ({
  page,
  server,
}) => {
  const { job, list } = await openJob(page, server, 120);
  const { worker } = (await list('')).items[70];
  const target = page.getByRole('button', { name: new RegExp(`^${worker.name},`) });
  await page.mouse.move(200, 500);
  while (!(await target.count())) {
    await page.mouse.wheel(0, 400);
    await page.waitForTimeout(100);
  }
  await target.first().scrollIntoViewIfNeeded();
  await expect(button(page, 'Post again')).not.toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Recommended' })).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(30);
  const name = await target.first().getAttribute('aria-label');
  const place = async (label) => Math.round((await button(page, label).boundingBox()).y);
  await button(page, name).click({ trial: true });
  const before = await place(name);

  await button(page, name).click();
  await button(page, 'Back').click();
  const seen = name.replace(', New', '');
  await expect.poll(() => place(seen)).toBe(before);

  await server.apply(job.id, (await server.addWorker({ name: 'Zoya Khan' })).id);
  await expect(page.getByRole('tab', { name: 'All, 121' })).toBeVisible();
  expect(await place(seen)).toBe(before);
  await button(page, '1 new applicant').click();
  await expect(rows(page).first()).toContainText('Zoya Khan');
  await expect(rows(page).first()).toBeInViewport();
});

test('ten applicants are called at two taps each, partly offline', async ({ page, server }) => {
  const opened = await catchLinks(page);
  const { list } = await openJob(page, server, 10);
  const { items } = await list('');
  const outcomes = Object.entries({
    Interested: 'interested',
    'No answer': 'no_answer',
    'Call back later': 'call_back',
    'Not interested': 'not_interested',
  });

  await button(page, `Call ${items[0].worker.name}`).click();
  for (const index of items.keys()) {
    if (index === 3) await goOffline(page);
    if (index === 8) await page.context().setOffline(false);
    await button(page, outcomes[index % 4][0]).click();
    await expect(page.getByText(`${index + 1} of 10`)).toBeVisible();
    if (index < 9) await button(page, 'Call next').click();
  }
  await expect(page.getByText('Nobody is left to call in this list.')).toBeVisible();

  expect((await opened()).map(({ link }) => link)).toEqual(items.map(({ worker }) => `tel:${worker.phone}`));
  await expect
    .poll(async () => (await list('')).items.map(({ lastOutcome }) => lastOutcome))
    .toEqual(items.map((_, index) => outcomes[index % 4][1]));
});

test('WhatsApp opens beside the app, not over it', async ({ page, server }) => {
  await page.context().route('https://wa.me/**', (route) => route.fulfill({ body: '' }));
  const { list } = await openJob(page, server, 1, { title: 'Cook & helper #2' });
  const [{ worker }] = (await list('')).items;

  const opening = page.context().waitForEvent('page');
  await button(page, `WhatsApp ${worker.name}`).click();
  const chat = await opening;
  await chat.waitForURL(/wa\.me/);

  expect(new URL(chat.url()).searchParams.get('text')).toContain('“Cook & helper #2”');
  await expect(page.getByText('Chat opened · now')).toBeVisible();
});

test('a profile opens from its address alone, and says when the worker or the job is gone', async ({
  page,
  server,
}) => {
  const { employer, job, list } = await openJob(page, server, 1);
  const [{ worker }] = (await list('')).items;
  const stranger = await server.addWorker({ skills: ['driver'] });

  await openAs(page, server, employer, `jobs/${job.id}/workers/${worker.id}`);
  await expect(page.getByRole('heading', { name: worker.name })).toBeVisible();
  await expect(button(page, 'Next')).toHaveCount(0);
  await openAs(page, server, employer, `jobs/${job.id}/workers/${stranger.id}`);
  await expect(page.getByText('This worker is no longer available')).toBeVisible();
  await openAs(page, server, employer, `jobs/${crypto.randomUUID()}/workers/${worker.id}`);
  await expect(page.getByText('This job is no longer available')).toBeVisible();
});
