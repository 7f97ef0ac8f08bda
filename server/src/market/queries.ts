import { LIMITS } from '@hiring/domain/limits';
import type { Category } from '@hiring/domain/roles';
import type { Localities, PayAsks } from '@hiring/domain/schemas/market';
import { looseKey } from '@hiring/domain/text';
import { and, desc, eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { prepared, value } from '../db/prepared';
import { jobs } from '../db/schema/jobs';
import { askCounts, localityCounts } from '../db/schema/workers';
import { holdsLoosely } from '../db/search';

const SUGGESTIONS = 20;
/** A search looks through this many of the employer's latest jobs, and of the city's commonest localities. */
const SEARCHED = 200;

const asksInCity = prepared((db) =>
  db
    // One row however many amounts there are, since rows are what cost the server its time.
    .select({
      amounts: sql<number[] | null>`to_json(array_agg(${askCounts.monthlyPay}))`,
      askers: sql<number[] | null>`to_json(array_agg(${askCounts.workers}))`,
    })
    .from(askCounts)
    .where(and(eq(askCounts.skill, value('category')), eq(askCounts.cityId, value('cityId')))),
);

export interface Market {
  category: Category;
  cityId: string;
}

export async function readPayAsks(db: Database, market: Market): Promise<PayAsks> {
  const { amounts, askers } = onlyRow(await asksInCity(db, market));
  const asks = (amounts ?? [])
    .map((monthlyPay, at) => ({ monthlyPay, workers: askers?.[at] ?? 0 }))
    .sort((a, b) => a.monthlyPay - b.monthlyPay);
  const workers = asks.reduce((sum, ask) => sum + ask.workers, 0);
  const percentiles: number[] = [];
  if (workers < LIMITS.payGuidanceMinWorkers) return { workers, percentiles };

  let passed = 0;
  for (const ask of asks) {
    passed += ask.workers;
    while (percentiles.length < Math.floor((passed * 100) / workers)) percentiles.push(ask.monthlyPay);
  }
  return { workers, percentiles };
}

const ownLocalities = prepared((db) =>
  db
    .select({ name: jobs.locality })
    .from(jobs)
    .where(and(eq(jobs.employerId, value('employerId')), eq(jobs.cityId, value('cityId'))))
    .orderBy(desc(jobs.createdAt))
    .limit(SEARCHED),
);

const commonLocalities = prepared((db) => {
  const commonest = db
    .select()
    .from(localityCounts)
    .where(eq(localityCounts.cityId, value('cityId')))
    .orderBy(desc(localityCounts.workers), localityCounts.key)
    .limit(SEARCHED)
    .as('commonest');
  return db
    .select({ name: commonest.name })
    .from(commonest)
    .where(holdsLoosely(commonest.key, value('typed')))
    .orderBy(desc(commonest.workers), commonest.key)
    .limit(SUGGESTIONS);
});

export async function suggestLocalities(
  db: Database,
  employerId: string,
  { cityId, q = '' }: { cityId: string; q?: string },
): Promise<Localities> {
  const typed = looseKey(q);
  const own = await ownLocalities(db, { employerId, cityId });
  const common = await commonLocalities(db, { cityId, typed });

  const byKey = new Map<string, Localities['items'][number]>();
  for (const [at, { name }] of [...own, ...common].entries()) {
    const key = looseKey(name);
    if (key.includes(typed) && !byKey.has(key)) byKey.set(key, { name, own: at < own.length });
  }

  return { items: [...byKey.values()].slice(0, SUGGESTIONS) };
}
