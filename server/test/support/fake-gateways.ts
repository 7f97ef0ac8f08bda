import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface GorushNotification {
  notif_id: string;
  tokens: string[];
  platform: number;
  topic?: string;
  title: string;
  message: string;
  data: { body: { kind: string; jobId: string; workerId?: string } };
}

/** An SMS gateway and a gorush, on loopback. gorush's answers follow its source, with `core.sync` on. */
export async function startFakeGateways() {
  const gateways = {
    texts: [] as { to: string; text: string }[],
    pushes: [] as GorushNotification[],
    /** The error that Apple or Google gives for a token. */
    tokenErrors: new Map<string, string>(),
    /** While set, it takes every request in place of the gateways. */
    misbehave: undefined as ((response: ServerResponse) => unknown) | undefined,
  };

  const server = createServer(async (request, response) => {
    if (gateways.misbehave) return void gateways.misbehave(response);
    const { pathname, searchParams } = new URL(request.url!, 'http://gateway');
    if (pathname === '/sms') {
      gateways.texts.push({ to: searchParams.get('to')!, text: searchParams.get('text')! });
      return void response.writeHead(202).end('0: Accepted for delivery');
    }
    if (pathname !== '/api/push') return void response.writeHead(404).end();
    const { notifications } = (await json(request)) as { notifications: GorushNotification[] };
    const logs = notifications.flatMap((each) => {
      const error = gateways.tokenErrors.get(each.tokens[0]);
      if (!error) gateways.pushes.push(each);
      return error ? [{ notif_id: each.notif_id, type: 'failed-push', token: '**masked**', error }] : [];
    });
    response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(gateways, {
    env: {
      SMS_GATEWAY_URL: `${url}/sms?password=gateway-password&to={to}&text={text}`,
      PUSH_GATEWAY_URL: url,
    },
    codeFor: (phone: string) => gateways.texts.findLast(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0],
    reset() {
      gateways.texts.length = gateways.pushes.length = 0;
      gateways.tokenErrors.clear();
      gateways.misbehave = undefined;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
