export class GatewayError extends Error {}

const TIMEOUT_MS = 8_000;

/** Calls a gateway and requires a 2xx. Its errors never quote the address, which holds secrets and numbers. */
export async function callGateway(name: string, address: string, init: RequestInit = {}): Promise<Response> {
  const url = new URL(address);
  const headers = new Headers(init.headers);
  // fetch refuses a user and password in the address itself.
  if (url.username) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = url.password = '';
  }
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(url, { ...init, headers, signal, redirect: 'manual' }).catch(
    (error: Error & { cause?: { code?: string } }) => {
      throw new GatewayError(`The ${name} gateway did not answer (${error.cause?.code ?? error.name})`);
    },
  );
  if (response.ok) return response;
  await response.body?.cancel();
  throw new GatewayError(`The ${name} gateway answered ${response.status}`);
}
