import type { PayAsks } from '@hiring/domain/schemas/market';
import type { Database } from '../db/database';
import { readPayAsks, type Market } from './queries';

const LARGE_MARKET = 1000;
const KEPT_MS = 60_000;

/**
 * Answers with what workers ask. Reading a market costs an entry for each distinct amount, while one worker
 * hardly moves a large market's figures, so those are read once a minute. Roles and cities bound what is kept.
 */
export function payGuidance(db: Database): (market: Market) => Promise<PayAsks> {
  const kept = new Map<string, { asks: PayAsks; until: number }>();
  return async (market) => {
    const key = `${market.category} ${market.cityId}`;
    const known = kept.get(key);
    if (known && known.until > Date.now()) return known.asks;
    const asks = await readPayAsks(db, market);
    if (asks.workers >= LARGE_MARKET) kept.set(key, { asks, until: Date.now() + KEPT_MS });
    return asks;
  };
}
