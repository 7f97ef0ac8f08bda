import type { AccountChange, Employer, PushRegistration } from '@hiring/domain/schemas/account';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import { now } from '../db/columns';
import { inTransaction, onlyRow, type Database } from '../db/database';
import { prepared, value, valuesNamed } from '../db/prepared';
import { employers } from '../db/schema/employers';
import { pushTokens } from '../db/schema/push-tokens';
import { Refused } from '../refused';

const MOST_DEVICES = 10;

type Account = Omit<Employer, 'pushTokens'>;

function toAccount(row: typeof employers.$inferSelect | undefined): Account {
  // It was deleted after this request's token was checked.
  if (!row) throw new Refused('unauthorized');
  return { ...row, isNew: row.name === '' || row.city === '' };
}

const upsertEmployer = prepared((tx) =>
  tx
    .insert(employers)
    .values(valuesNamed('phone'))
    .onConflictDoUpdate({ target: employers.phone, set: valuesNamed('phone') })
    .returning(),
);

/** The account of that number, made now if there is none. */
export async function employerWithPhone(tx: Database, phone: string): Promise<Account> {
  return toAccount(onlyRow(await upsertEmployer(tx, { phone })));
}

const selectEmployer = (db: Database) =>
  db
    .select()
    .from(employers)
    .where(eq(employers.id, value('id')));
const employerById = prepared(selectEmployer);
const lockedEmployer = prepared((tx) => selectEmployer(tx).for('no key update'));
const devicesOf = prepared((db) =>
  db
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .where(eq(pushTokens.employerId, value('id'))),
);

/** Makes this employer's other changes wait, on every server, so that a limit can be checked and used. */
export async function lockEmployer(tx: Database, id: string): Promise<Account> {
  const [row] = await lockedEmployer(tx, { id });
  return toAccount(row);
}

export async function readAccount(db: Database, id: string): Promise<Employer> {
  const [row] = await employerById(db, { id });
  const devices = await devicesOf(db, { id });
  return { ...toAccount(row), pushTokens: devices.map(({ token }) => token) };
}

export async function changeAccount(db: Database, id: string, change: AccountChange): Promise<Employer> {
  if (Object.keys(change).length > 0) await db.update(employers).set(change).where(eq(employers.id, id));
  return readAccount(db, id);
}

/** A token belongs to one account at a time: registering takes it from any other. */
export async function registerPushToken(
  db: Database,
  device: PushRegistration & { employerId: string; signInId: string },
): Promise<void> {
  await inTransaction(db, async (tx) => {
    await lockEmployer(tx, device.employerId);
    await tx
      .insert(pushTokens)
      .values(device)
      .onConflictDoUpdate({ target: pushTokens.token, set: { ...device, registeredAt: now } });
    const own = eq(pushTokens.employerId, device.employerId);
    const latest = tx
      .select({ id: pushTokens.id })
      .from(pushTokens)
      .where(own)
      .orderBy(desc(pushTokens.registeredAt))
      .limit(MOST_DEVICES);
    await tx.delete(pushTokens).where(and(own, notInArray(pushTokens.id, latest)));
  });
}
