import type { PushTarget } from '@hiring/domain/schemas/notification';
import type { PushService } from './push-service';

type Handler = (target: PushTarget) => void;

const handlers = { receive: new Set<Handler>(), open: new Set<Handler>() };

function listen(event: keyof typeof handlers, handler: Handler): () => void {
  handlers[event].add(handler);
  return () => handlers[event].delete(handler);
}

/** For the demo and tests where no real push can arrive. Its events come from the test button. */
export const localPush: PushService = {
  permission: () => Promise.resolve('granted'),
  register: () => Promise.resolve('local-test-token'),
  onReceive: (handler) => listen('receive', handler),
  onOpen: (handler) => listen('open', handler),
  onNewToken: () => () => undefined,
  clear: () => undefined,
};

export function emitLocalPush(event: keyof typeof handlers, target: PushTarget): void {
  handlers[event].forEach((handler) => handler(target));
}
