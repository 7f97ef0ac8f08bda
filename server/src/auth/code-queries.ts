import { LIMITS } from '@hiring/domain/limits';
import { and, eq, gt } from 'drizzle-orm';
import { now, secondsFromNow } from '../db/columns';
import type { Database } from '../db/database';
import { prepared, value, valuesNamed } from '../db/prepared';
import { signInCodes } from '../db/schema/sign-ins';

const WRONG_TRIES = 5;

export interface HashedCode {
  phoneHash: string;
  codeHash: string;
}

const upsertCode = prepared((db) => {
  const row = {
    ...valuesNamed('phoneHash', 'codeHash'),
    wrongTries: 0,
    expiresAt: secondsFromNow(LIMITS.codeSeconds),
  };
  return db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.phoneHash, set: row });
});

/** Replaces the number's earlier code, if it had one. */
export async function storeCode(db: Database, code: HashedCode): Promise<void> {
  await upsertCode(db, code);
}

const ofPhone = eq(signInCodes.phoneHash, value('phoneHash'));
const deleteCode = prepared((tx) => tx.delete(signInCodes).where(ofPhone));
const lockedLiveCode = prepared((tx) =>
  tx
    .select()
    .from(signInCodes)
    .where(and(ofPhone, gt(signInCodes.expiresAt, now)))
    .for('update'),
);

export async function dropCode(tx: Database, phoneHash: string): Promise<void> {
  await deleteCode(tx, { phoneHash });
}

/** Uses the code up, or counts a wrong try. It does not throw, since the count must commit. */
export async function spendCode(
  tx: Database,
  { phoneHash, codeHash }: HashedCode,
): Promise<'right' | 'wrong_code' | 'code_expired'> {
  const [stored] = await lockedLiveCode(tx, { phoneHash });
  if (!stored) return 'code_expired';

  const isRight = stored.codeHash === codeHash;
  const wrongTries = stored.wrongTries + 1;
  if (isRight || wrongTries === WRONG_TRIES) await dropCode(tx, phoneHash);
  else await tx.update(signInCodes).set({ wrongTries }).where(eq(signInCodes.phoneHash, phoneHash));
  return isRight ? 'right' : 'wrong_code';
}
