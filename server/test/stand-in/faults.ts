import type { IncomingMessage, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { languageOf } from '@hiring/domain/language';
import { refusalText, type Refusal } from '@hiring/domain/messages';
import type { InjectOptions } from 'fastify';
import type { Api } from '../../src/http/api';
import type { Fault } from './client';

const USUAL_CODES: Record<number, Refusal> = {
  400: 'invalid',
  401: 'unauthorized',
  404: 'not_found',
  429: 'rate_limited',
};

// A browser quietly repeats a request whose connection just closes, but not one that ends in a broken reply.
const BROKEN_REPLY = 'HTTP/1.1 200 OK\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n';

/** Stands between the network and the app, and spoils the requests that it was told to. */
export function faultsBefore(api: Api) {
  let faults: Fault[] = [];
  const hanging = new Set<ServerResponse>();

  function take({ method, url }: IncomingMessage) {
    const fault = faults.find(
      (each) =>
        each.times !== 0 &&
        (each.method ?? method)?.toUpperCase() === method &&
        [url!, url!.split('?')[0]].some((address) => new RegExp(each.path).test(address)),
    );
    if (fault?.times) fault.times--;
    return fault;
  }

  async function pass(request: IncomingMessage, response: ServerResponse) {
    const { delayMs, hang, loseReply, status, code } = take(request) ?? ({} as Fault);
    if (delayMs) await sleep(delayMs);
    if (loseReply) {
      const { method, url, headers } = request;
      await api.inject({ method, url, headers, payload: await buffer(request) } as InjectOptions);
    }
    if (hang) hanging.add(response);
    else if (loseReply) request.socket.end(BROKEN_REPLY);
    else if (status) {
      const refusal = (code as Refusal) ?? USUAL_CODES[status] ?? 'server_error';
      const message = refusalText(refusal, languageOf(request.headers['accept-language'])) ?? refusal;
      response.writeHead(status, {
        'content-type': 'application/json',
        ...(status === 429 && { 'retry-after': 30 }),
      });
      response.end(JSON.stringify({ code: refusal, message }));
    } else api.routing(request, response);
  }

  return {
    pass,
    add: (fault: Fault) => void faults.push(fault),
    clear() {
      faults = [];
      for (const response of hanging) response.socket?.end(BROKEN_REPLY);
      hanging.clear();
    },
  };
}
