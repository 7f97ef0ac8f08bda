import { randomUUID } from 'node:crypto';
import { findCity } from '@hiring/domain/cities';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadWorkers, type NewWorker } from '../src/companion/worker-queries';
import { useServer, type TestEmployer } from './support/harness';
import { bestFirst, keysOf, plainRating } from './support/plain-matching';
import { sampleProfileOfWorker } from './support/samples';

const server = useServer();

const JOB_CITIES = ['noida', 'delhi', 'chennai'];
const skill = fc.constantFrom('cooking', 'driver');
// Several of these come to the same sum a month.
const pay = fc.constantFrom(
  ...[50, 75, 100, 125].map((rupees) => [rupees * 100, 'hour']),
  ...[400, 600, 601, 800, 950].map((rupees) => [rupees * 100, 'day']),
  ...[9000, 15_600, 20_800, 30_000].map((rupees) => [rupees * 100, 'month']),
);
const offset = fc.integer({ min: -14, max: 14 }).map((hundredths) => hundredths / 100);
const profile = fc
  .record({
    cityId: fc.constantFrom(...JOB_CITIES, 'noida', 'ghaziabad', 'faridabad', 'meerut', 'jaipur', 'mumbai'),
    north: offset,
    east: offset,
    skills: fc.constantFrom(['cooking'], ['cooking', 'driver'], ['cooking', 'helper'], ['driver'], []),
    pay,
    active: fc.nat(9).map(Boolean),
  })
  .map(({ north, east, pay: [expectedPay, expectedPayUnit], ...rest }) => {
    const { lat, lng } = findCity(rest.cityId)!;
    return { ...rest, lat: lat + north, lng: lng + east, expectedPay, expectedPayUnit };
  });
const offer = fc
  .tuple(skill, fc.constantFrom(...JOB_CITIES), pay)
  .map(([category, cityId, [payAmount, payUnit]]) => ({ category, cityId, payAmount, payUnit }));
const ACTIONS = [
  'join',
  'join',
  'change',
  'change',
  'erase',
  'apply',
  'invite',
  'decline',
  'dismiss',
  'edit',
  'reopen',
];
const step = fc.record({ action: fc.constantFrom(...ACTIONS), pick: fc.nat(999), profile, offer });

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** One job, and what the rules say of it. */
class Model {
  workers = new Map<string, NewWorker>();
  erased = new Set<string>();
  invited = new Set<string>();
  /** Applied, declined or dismissed. */
  gone = new Set<string>();
  list: string[] = [];
  newMatches = 0;

  constructor(
    readonly employer: TestEmployer,
    public job: Parameters<typeof plainRating>[0] & { id: string },
  ) {}

  rating = (id: string) => plainRating(this.job, this.workers.get(id)!);
  free = () =>
    [...this.workers.keys()].map(this.rating).filter((each) => each.eligible && !this.gone.has(each.id));
  bar = () => Math.min(...this.list.filter((id) => !this.invited.has(id)).map((id) => this.rating(id).rank));

  /** Reads the real list, and checks what must hold after any step. */
  async read() {
    const { items } = await this.employer.ok('GET', `/jobs/${this.job.id}/matches`);
    const free = this.free();
    const pinned = this.list.filter((id) => this.invited.has(id) && free.some((each) => each.id === id));
    this.list = items.map(({ workerId }) => workerId);

    expect(items).toHaveLength(Math.min(50, free.length));
    expect(free.map(({ id }) => id)).toEqual(expect.arrayContaining(this.list));
    expect(this.list).toEqual(expect.arrayContaining(pinned));
    const ratings = this.list.map(this.rating);
    expect(items).toMatchObject(
      ratings.map(({ id, score, near, distanceKm }) => ({
        score,
        near,
        distanceKm,
        invited: this.invited.has(id),
      })),
    );
    expect(ratings.map(({ rank }) => rank)).toEqual(ratings.map(({ rank }) => rank).sort((a, b) => b - a));
    const bar = this.bar();
    expect(free.filter(({ id, rank }) => !this.list.includes(id) && rank > bar)).toEqual([]);

    const stored = await server.sql<{ worker_id: string; match_score: number }>('select * from applications');
    for (const row of stored.filter(({ worker_id }) => !this.erased.has(worker_id))) {
      expect(row.match_score).toBe(this.rating(row.worker_id).score);
    }
    expect(await server.sql(`select 1 from notifications where kind = 'new_match'`)).toHaveLength(
      this.newMatches,
    );
  }

  /** The places that `kept` leaves must go to the very best of the rest. */
  async expectFilledAround(kept: string[]) {
    const free = this.free();
    const staying = free.filter(({ id }) => kept.includes(id));
    const rest = bestFirst(free.filter(({ id }) => !kept.includes(id)));
    await this.read();
    expect(keysOf(this.list.map(this.rating))).toEqual(keysOf([...staying, ...rest].slice(0, 50)));
  }

  expectRecomputed = () => this.expectFilledAround(this.list.filter((id) => this.invited.has(id)));

  async save(id: string, changes: object) {
    const [wasListed, bar] = [this.list.includes(id), this.list.length < 50 ? 0 : this.bar()];
    this.workers.set(id, (await server.addWorker({ id, ...changes })) as NewWorker);
    const { eligible, rank } = this.rating(id);
    const enters = !wasListed && eligible && !this.gone.has(id) && rank > bar;
    if (enters) this.newMatches++;
    await this.read();
    if (!wasListed) expect(this.list.includes(id)).toBe(enters);
  }

  async take({ action, pick, profile, offer }: Step) {
    const among = (ids: string[]) => ids[pick % ids.length];
    const path = `/jobs/${this.job.id}`;
    const match = among(this.list);
    const anyone =
      pick % 3 && match ? match : among([...this.workers.keys()].filter((id) => !this.erased.has(id)));
    const invitee = among([...this.invited].filter((id) => !this.gone.has(id)));

    if (action === 'join') return this.save(randomUUID(), profile);
    if (action === 'change' && anyone) return this.save(anyone, profile);
    if (action === 'edit' || action === 'reopen') {
      const changed = ['category', 'cityId', 'payAmount', 'payUnit'].some(
        (key) => this.job[key] !== offer[key],
      );
      if (action === 'reopen') await this.employer.ok('PATCH', path, { status: 'closed' });
      this.job = await this.employer.ok('PATCH', path, action === 'edit' ? offer : { status: 'active' });
      return action === 'reopen' || changed ? this.expectRecomputed() : this.read();
    }
    if (action === 'erase' && anyone) {
      await server.eraseWorker(anyone);
      await server.idle();
      this.erased.add(anyone);
      this.gone.add(anyone);
    } else if (action === 'apply' && anyone && !this.gone.has(anyone) && this.workers.get(anyone)!.active) {
      expect((await server.apply(this.job.id, anyone)).wasMatch).toBe(this.list.includes(anyone));
      this.gone.add(anyone);
    } else if (action === 'invite' && match && !this.invited.has(match)) {
      await this.employer.ok('POST', `${path}/invites`, { workerId: match });
      this.invited.add(match);
    } else if (action === 'decline' && invitee) {
      await server.withdraw(this.job.id, invitee);
      this.gone.add(invitee);
    } else if (action === 'dismiss' && match) {
      await this.employer.ok('DELETE', `${path}/matches/${match}`);
      this.gone.add(match);
    }
    return this.expectFilledAround(this.list);
  }
}

test('the matches are what the plain formula gives, whatever workers and the employer do', async () => {
  const crowd = fc
    .constantFrom(10, 75, 120, 300)
    .chain((size) => fc.array(profile, { minLength: size, maxLength: size }));
  const steps = fc.array(step, { minLength: 20, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(crowd, offer, steps, async (profiles, firstOffer, moves) => {
      await server.reset();
      const workers = profiles.map(
        (each) => ({ id: randomUUID(), ...sampleProfileOfWorker(each) }) as NewWorker,
      );
      await loadWorkers(server.db, workers);
      const employer = await server.signIn();
      const model = new Model(employer, await employer.postJob(firstOffer));
      for (const worker of workers) model.workers.set(worker.id, worker);

      await model.expectRecomputed();
      for (const move of moves) await model.take(move);
    }),
    { seed: 50, numRuns: Number(process.env.PROPERTY_RUNS ?? 16), endOnFailure: true },
  );
});
