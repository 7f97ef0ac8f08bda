import { refusalText, type Refusal } from '@hiring/domain/messages';
import type { Tokens } from '@hiring/domain/schemas/auth';
import type { ErrorAnswer } from '@hiring/domain/schemas/error';
import { textIn } from '@/locales/text';
import { appLanguage } from '@/state/preferences';
import { currentSession, endSession, updateSession } from '@/state/session';
import { reportFailedCall } from './crash-reports';
import { serverAddress } from './device/server-address';
import { RequestFailure } from './request-failure';

const TIMEOUT_MS = 15_000;

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

interface Options {
  body?: object;
  query?: Record<string, string | number | boolean | null | undefined>;
}

function addressOf(path: string, query: Options['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null || value === '' ? [] : [[name, String(value)]],
  );
  return `${serverAddress()}${path}${pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : ''}`;
}

async function failureOf(response: Response): Promise<RequestFailure> {
  // A proxy's error page is not JSON.
  const answer: Partial<ErrorAnswer> | null = await response.json().catch(() => null);
  return new RequestFailure(
    response.status,
    (answer?.code ?? 'server_error') as Refusal,
    answer?.message ?? refusalText('server_error', appLanguage()),
    answer?.fields,
    Number(response.headers.get('Retry-After')) || null,
  );
}

/** One call, without a sign-in unless `accessToken` is given. Throws only `RequestFailure`. */
export async function send<Answer = void>(
  method: Method,
  path: string,
  { body, query }: Options = {},
  accessToken?: string,
): Promise<Answer> {
  const address = addressOf(path, query);
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(address, {
      method,
      signal: timeout.signal,
      body: body && JSON.stringify(body),
      headers: {
        'Accept-Language': appLanguage(),
        ...(body && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });
    if (!response.ok) throw await failureOf(response);
    return (response.status === 204 ? undefined : await response.json()) as Answer;
  } catch (error) {
    const failure =
      error instanceof RequestFailure
        ? error
        : new RequestFailure(0, 'unreachable', textIn(appLanguage())('common.unreachable'));
    reportFailedCall(method, path, failure);
    throw failure;
  } finally {
    clearTimeout(timer);
  }
}

const isUnauthorized = (error: unknown): boolean => error instanceof RequestFailure && error.status === 401;

/** By refresh token, so that calls which get 401 together share one refresh. */
const refreshes = new Map<string, Promise<void>>();

async function refresh(refreshToken: string): Promise<void> {
  const isCurrent = (): boolean => currentSession()?.refreshToken === refreshToken;
  if (!isCurrent()) return;
  try {
    const tokens = await send<Tokens>('POST', '/auth/refresh', { body: { refreshToken } });
    if (isCurrent()) updateSession(tokens);
  } catch (error) {
    // Only this signs a person out. A bad connection or a busy server never does.
    if (isUnauthorized(error) && isCurrent()) endSession();
    throw error;
  }
}

function sharedRefresh(refreshToken: string): Promise<void> {
  const running =
    refreshes.get(refreshToken) ?? refresh(refreshToken).finally(() => refreshes.delete(refreshToken));
  refreshes.set(refreshToken, running);
  return running;
}

/** A call as the signed-in employer, repeated once after a refresh if the access token has expired. */
export async function request<Answer = void>(
  method: Method,
  path: string,
  options?: Options,
): Promise<Answer> {
  const session = currentSession();
  if (!session) throw new RequestFailure(401, 'unauthorized', refusalText('unauthorized', appLanguage()));
  try {
    return await send<Answer>(method, path, options, session.accessToken);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
    await sharedRefresh(session.refreshToken);
    const renewed = currentSession();
    // Another account may have signed in meanwhile, and must not send this one's call.
    if (renewed?.employerId !== session.employerId) throw error;
    return send<Answer>(method, path, options, renewed.accessToken);
  }
}
