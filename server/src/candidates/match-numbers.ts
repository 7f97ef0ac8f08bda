import { todayInIndia } from '@hiring/domain/calendar';
import { LIMITS } from '@hiring/domain/limits';
import { keyedHash } from '../auth/keyed-hash';
import type { Context } from '../context';
import { countUses, DAY_SECONDS, giveBackUses, isCounted } from '../db/counters';
import { inTransaction, onlyRow } from '../db/database';
import type { Tie } from './queries';

// Counted by the employer's number, so that deleting the account and signing in again resets nothing.
const givenKey = ({ settings }: Context, { employerPhone, worker }: Tie): string =>
  keyedHash(settings.authSecret, 'match-number', employerPhone, worker.id);

/** Whether this employer was given this match's number in the last 24 hours. */
export function wasGivenNumber(context: Context, tie: Tie): Promise<boolean> {
  return isCounted(context.db, givenKey(context, tie));
}

/** Counts a match's number against the day's limit, unless it was given already. False past the limit. */
export async function takeMatchNumber(context: Context, tie: Tie): Promise<boolean> {
  if (await wasGivenNumber(context, tie)) return true;
  const given = givenKey(context, tie);
  const today = keyedHash(context.settings.authSecret, 'match-numbers', tie.employerPhone, todayInIndia());
  return inTransaction(context.db, async (tx) => {
    const count = async (key: string): Promise<number> =>
      onlyRow(await countUses(tx, [{ key, seconds: DAY_SECONDS }])).count;
    if ((await count(given)) > 1 || (await count(today)) <= LIMITS.matchNumbersPerDay) return true;
    await giveBackUses(tx, [{ key: given }]);
    return false;
  });
}
