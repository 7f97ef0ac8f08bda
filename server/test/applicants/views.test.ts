import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../support/harness';
import { counted, decideFor, listed, PLACES, scoreOf, type Applicant, type Person, type View } from './model';

const server = useServer();
const oneOf = fc.constantFrom;
const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, value);
const DECISIONS = ['applied', 'shortlisted', 'rejected', 'hired'];
const PEOPLE = 14;

const aPerson = fc.record({
  name: oneOf('Ravi Kumar', 'Asha Devi', 'Ravina 100%'),
  locality: oneOf('Sector 18', 'Mamura'),
  place: oneOf('home', 'home', 'near', 'far'),
  skill: oneOf('cooking', 'cooking', 'driver'),
  pay: oneOf(
    { amount: 100_00, unit: 'hour' },
    { amount: 800_00, unit: 'day' },
    { amount: 20_800_01, unit: 'month' },
    { amount: 500_00, unit: 'day' },
  ),
  years: oneOf(0, 0.1, 2.5, 10),
  language: oneOf('Hindi', 'Tamil'),
  hasVideo: fc.boolean(),
});
const aStep = (...actions: string[]) =>
  fc.record({
    action: oneOf(...actions),
    who: fc.noBias(fc.nat(PEOPLE - 1)),
    status: oneOf(...DECISIONS),
    outcome: oneOf(null, 'call_back', 'no_answer'),
  });
const aView = fc.record({
  filter: oneOf('all', 'all', 'new', 'strong', 'recommended'),
  sort: oneOf('best', 'newest', 'pay', 'experience'),
  q: sometimes(oneOf(' RAVI', '%', 'mura', 'driver')),
  status: sometimes(oneOf(...DECISIONS)),
  video: sometimes(fc.boolean()),
  language: sometimes(oneOf('Hindi', 'Tamil')),
  contact: sometimes(oneOf('none', 'call_back', 'no_answer')),
}) as fc.Arbitrary<View>;
const exactly = <T>(length: number, item: fc.Arbitrary<T>) =>
  fc.array(item, { minLength: length, maxLength: length });
const somePeople = exactly(PEOPLE, aPerson);

/** A job on the server and in the model, with steps that change both. */
async function setUp(profiles: object[]) {
  await server.reset();
  const people = profiles.map(
    (profile) => ({ ...profile, id: randomUUID(), outcomes: [] }) as unknown as Person,
  );
  for (const { id, name, locality, place, skill, pay, years, language, hasVideo } of people) {
    await server.addWorker({
      ...PLACES[place],
      ...{ id, name, locality, skills: [skill], experienceYears: years, languages: [language] },
      ...{
        expectedPay: pay.amount,
        expectedPayUnit: pay.unit,
        videoUrl: hasVideo ? 'https://video.test/a.mp4' : null,
      },
    });
  }
  const { ok, call, postJob } = await server.signIn();
  const { id: jobId } = await postJob();
  let clock = Date.UTC(2024, 0);

  async function step({ action, who, status, outcome }) {
    const person = people[who];
    const { id: workerId, application } = person;
    if (person.declined) return;
    if (!application) {
      if (action === 'apply') {
        const { id } = await server.apply(jobId, workerId);
        // Some share a moment, so that ties are paged through.
        const appliedAt = new Date((clock += who % 2)).toISOString();
        await server.sql('update applications set applied_at = $1 where id = $2', [appliedAt, id]);
        person.application = { id, appliedAt, status: 'applied', earlier: [], seen: false };
      } else if (action === 'invite' && !person.invited && scoreOf(person) >= 50) {
        await ok('POST', `/jobs/${jobId}/invites`, { workerId });
        person.invited = true;
      } else if (action === 'withdraw' && person.invited) {
        await server.withdraw(jobId, workerId);
        person.declined = true;
      }
    } else if (action === 'withdraw' && ['applied', 'shortlisted'].includes(application.status)) {
      await server.withdraw(jobId, workerId);
      application.status = 'withdrawn';
    } else if (action === 'see') {
      await ok('PATCH', `/applications/${application.id}`, { seenByEmployer: true });
      application.seen = true;
    } else if (action === 'decide') {
      const answer = await call('PATCH', `/applications/${application.id}`, { status });
      expect(answer.status).toBe(decideFor(person as Applicant, status) ? 200 : 409);
    } else if (action === 'call') {
      const at = new Date(++clock).toISOString();
      await ok('POST', `/jobs/${jobId}/contacts`, {
        id: randomUUID(),
        workerId,
        channel: 'call',
        at,
        outcome,
      });
      person.outcomes.push(outcome);
    }
  }

  async function* pages(view: View, limit: number) {
    const query = new URLSearchParams(JSON.parse(JSON.stringify({ ...view, limit })));
    for (let cursor = ''; cursor !== null;) {
      const page = await ok('GET', `/jobs/${jobId}/applicants?${query}&cursor=${cursor}`);
      yield page;
      cursor = page.nextCursor;
    }
  }
  return { people, step, pages, readJob: () => ok('GET', `/jobs/${jobId}`) };
}

test('filters, counts, sorts and pages agree with the model after any history', async () => {
  const history = exactly(
    70,
    aStep('apply', 'apply', 'invite', 'withdraw', 'see', 'decide', 'decide', 'call', 'call'),
  );
  let rowsCompared = 0;
  await fc.assert(
    fc.asyncProperty(somePeople, history, exactly(20, aView), async (profiles, steps, views) => {
      const { people, step, pages, readJob } = await setUp(profiles);
      for (const each of steps) await step(each);

      for (const view of views) {
        const rows = [];
        for await (const page of pages(view, 3)) {
          expect(page.counts).toEqual(counted(people, view));
          rows.push(...page.items);
        }
        expect(rows).toMatchObject(
          listed(people, view).map((person) => ({
            workerId: person.id,
            matchScore: scoreOf(person),
            status: person.application.status,
            lastContact: person.outcomes.length > 0 ? { outcome: person.outcomes.at(-1) } : null,
            lastOutcome: person.outcomes.findLast(Boolean) ?? null,
          })),
        );
        rowsCompared += rows.length;
      }
      const everyone: View = { filter: 'all', sort: 'best' };
      expect(await readJob()).toMatchObject({
        applicantCount: counted(people, everyone).all,
        newApplicantCount: counted(people, everyone).new,
        hiredCount: counted(people, { ...everyone, status: 'hired' }).all,
      });
    }),
    { seed: 4, numRuns: 6, endOnFailure: true },
  );
  expect(rowsCompared).toBeGreaterThan(150);
});

test('paging neither repeats nor skips a person while others apply or are seen', async () => {
  const [before, during] = [exactly(14, aStep('apply')), exactly(30, aStep('apply', 'see'))];
  await fc.assert(
    fc.asyncProperty(somePeople, before, during, aView, async (profiles, first, later, { filter, sort }) => {
      const { people, step, pages } = await setUp(profiles);
      for (const each of first) await step(each);
      const idsNow = () => listed(people, { filter, sort }).map(({ id }) => id);
      const atStart = idsNow();

      const shown: string[] = [];
      for await (const page of pages({ filter, sort }, 2)) {
        shown.push(...page.items.map(({ workerId }) => workerId));
        for (const each of later.splice(0, 3)) await step(each);
      }
      const throughout = atStart.filter((id) => idsNow().includes(id));
      expect(new Set(shown).size).toBe(shown.length);
      expect(shown.filter((id) => throughout.includes(id))).toEqual(throughout);
    }),
    { seed: 5, numRuns: 6, endOnFailure: true },
  );
});
