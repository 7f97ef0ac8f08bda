import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { now, secondsFromNow } from '../db/columns';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { prepared, value, valuesNamed } from '../db/prepared';
import { pushTokens } from '../db/schema/push-tokens';
import { refreshTokens, signIns } from '../db/schema/sign-ins';
import { Refused } from '../refused';

export const SIGN_IN_SECONDS = 90 * 86_400;

export interface Grant {
  signInId: string;
  refreshToken: string;
}

// The token is 256 random bits, so a plain hash is enough.
const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

const insertToken = prepared((tx) =>
  tx.insert(refreshTokens).values(valuesNamed('hash', 'signInId', 'parentHash')),
);

const insertSignIn = prepared((tx) =>
  tx
    .insert(signIns)
    .values({ employerId: value('employerId'), expiresAt: secondsFromNow(SIGN_IN_SECONDS) })
    .returning(),
);

async function grant(tx: Database, signInId: string, parentHash: string | null): Promise<Grant> {
  const refreshToken = randomBytes(32).toString('base64url');
  await insertToken(tx, { hash: hashOf(refreshToken), signInId, parentHash });
  return { signInId, refreshToken };
}

export async function startSignIn(tx: Database, employerId: string): Promise<Grant> {
  const { id } = onlyRow(await insertSignIn(tx, { employerId }));
  return grant(tx, id, null);
}

/**
 * Exchanges a refresh token for its successor. The old one works until a successor is used, since the reply
 * may be lost. After that it can only be a copy, and the sign-in ends for everyone who holds it.
 */
export async function renewSignIn(db: Database, refreshToken: string): Promise<Grant> {
  const hash = hashOf(refreshToken);
  const renewed = await inTransaction(db, async (tx) => {
    const [token] = await tx.select().from(refreshTokens).where(eq(refreshTokens.hash, hash));
    if (!token) return null;
    const itsSignIn = and(eq(signIns.id, token.signInId), gt(signIns.expiresAt, now));
    const [signIn] = await tx.select().from(signIns).where(itsSignIn).for('update');
    if (!signIn) return null;
    if (signIn.usedHash !== hash && signIn.usedHash !== token.parentHash) {
      await tx.delete(signIns).where(itsSignIn);
      return null;
    }
    await tx
      .update(signIns)
      .set({ usedHash: hash, expiresAt: secondsFromNow(SIGN_IN_SECONDS) })
      .where(itsSignIn);
    return grant(tx, signIn.id, hash);
  });
  if (!renewed) throw new Refused('unauthorized');
  return renewed;
}

export async function endSignIn(
  db: Database,
  refreshToken: string,
  pushToken?: string | null,
): Promise<void> {
  await inTransaction(db, async (tx) => {
    const owner = tx
      .select({ id: refreshTokens.signInId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, hashOf(refreshToken)));
    const [ended] = await tx.delete(signIns).where(inArray(signIns.id, owner)).returning();
    if (!ended || !pushToken) return;
    await tx
      .delete(pushTokens)
      .where(and(eq(pushTokens.token, pushToken), eq(pushTokens.employerId, ended.employerId)));
  });
}

const signInById = prepared((db) =>
  db
    .select({ employerId: signIns.employerId })
    .from(signIns)
    .where(eq(signIns.id, value('id'))),
);

export async function employerOfSignIn(db: Database, id: string): Promise<string> {
  const [signIn] = await signInById(db, { id });
  if (!signIn) throw new Refused('unauthorized');
  return signIn.employerId;
}
