import { randomInt } from 'node:crypto';
import { LIMITS } from '@hiring/domain/limits';
import { employerWithPhone } from '../account/queries';
import type { Context } from '../context';
import { countUses, DAY_SECONDS, giveBackUses, type Window } from '../db/counters';
import { inTransaction } from '../db/database';
import { Refused } from '../refused';
import type { Settings } from '../settings';
import { spendCode, storeCode, type HashedCode } from './code-queries';
import { keyedHash } from './keyed-hash';
import { startSignIn, type Grant } from './sign-in-queries';

export function phoneHashOf({ authSecret }: Settings, phone: string): string {
  return keyedHash(authSecret, 'phone', phone);
}

export function resendKeyOf({ authSecret }: Settings, phone: string): string {
  return keyedHash(authSecret, 'resend', phone);
}

function hashed(settings: Settings, phone: string, code: string): HashedCode {
  return {
    phoneHash: phoneHashOf(settings, phone),
    codeHash: keyedHash(settings.authSecret, 'code', phone, code),
  };
}

interface Limit extends Window {
  most: number;
  refusal: 'resend_too_soon' | 'too_many_codes';
}

function limitsOn(settings: Settings, phone: string, address: string): Limit[] {
  const { numberAndAddress, number, address: perAddress } = settings.codeLimits;
  const codes = (most: number, seconds: number, ...subject: string[]): Limit => ({
    key: keyedHash(settings.authSecret, 'codes', ...subject),
    most,
    seconds,
    refusal: 'too_many_codes',
  });
  return [
    { key: resendKeyOf(settings, phone), most: 1, seconds: LIMITS.resendSeconds, refusal: 'resend_too_soon' },
    codes(numberAndAddress, DAY_SECONDS, phone, address),
    codes(number, DAY_SECONDS, phone),
    codes(perAddress, 3600, address),
  ];
}

/** Sends a new code. A send that fails counts against no limit and leaves the earlier code standing. */
export async function issueCode(context: Context, phone: string, address: string): Promise<void> {
  const { db, settings, log, sendCode } = context;
  const limits = limitsOn(settings, phone, address);

  // A refusal rolls the counts back, so no other request ever sees them.
  const uses = await inTransaction(db, async (tx) => {
    const counted = await countUses(tx, limits);
    for (const { key, most, refusal } of limits) {
      const over = counted.find((use) => use.key === key && use.count > most);
      if (over) throw new Refused(refusal, { retryAfterSeconds: over.secondsLeft });
    }
    return counted;
  });

  const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
  try {
    await sendCode(phone, code);
  } catch (err) {
    log.error({ err }, 'A sign-in code was not sent');
    await giveBackUses(db, uses);
    throw new Refused('sms_failed');
  }
  // Stored only once sent: otherwise a failing gateway would hand out uncounted codes to guess at.
  await storeCode(db, hashed(settings, phone, code));
}

export async function signInWithCode(
  { db, settings }: Context,
  phone: string,
  code: string,
): Promise<Grant & { employerId: string; isNew: boolean }> {
  const result = await inTransaction(db, async (tx) => {
    const verdict = await spendCode(tx, hashed(settings, phone, code));
    if (verdict !== 'right') return verdict;
    // A code after this one is no resend, so someone who signs out can sign in again at once.
    await giveBackUses(tx, [{ key: resendKeyOf(settings, phone) }]);
    const { id, isNew } = await employerWithPhone(tx, phone);
    return { ...(await startSignIn(tx, id)), employerId: id, isNew };
  });
  if (typeof result === 'string') throw new Refused(result);
  return result;
}
