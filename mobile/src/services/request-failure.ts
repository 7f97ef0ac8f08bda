import type { Refusal } from '@hiring/domain/messages';

/** A call that did not succeed. `message` and `fields` are ready to show, in the app's language. */
export class RequestFailure extends Error {
  constructor(
    /** 0 when no usable answer came, in which case the server may or may not have acted. */
    readonly status: number,
    readonly code: Refusal | 'unreachable',
    message: string,
    readonly fields: Record<string, string> = {},
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }

  /** The same call may succeed later; otherwise the server has refused it for good. */
  get isPassing(): boolean {
    return this.status === 0 || this.status === 401 || this.status === 429 || this.status >= 500;
  }
}

/** For `catch`: lets through the one refusal which says that what was wanted is already so. */
export function unlessRefusedAs(code: Refusal): (failure: RequestFailure) => void {
  return (failure) => {
    if (failure.code !== code) throw failure;
  };
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestFailure;
  }
}
