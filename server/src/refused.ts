import type { Problem, Refusal } from '@hiring/domain/messages';

interface Details {
  fields?: Partial<Record<string, Problem>>;
  retryAfterSeconds?: number;
}

/** A request that is turned down for a reason the client can act on. It rolls back its transaction. */
export class Refused extends Error {
  constructor(
    readonly refusal: Refusal,
    readonly details: Details = {},
  ) {
    super(refusal);
  }
}

/** The first row, or the answer for what is missing or someone else's. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refused('not_found');
  return row;
}
