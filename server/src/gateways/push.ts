import { randomUUID } from 'node:crypto';
import type { PushTarget } from '@hiring/domain/schemas/notification';
import * as z from 'zod/mini';
import { callGateway, GatewayError } from './request';

export interface Push {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  message: string;
  target: PushTarget;
}

const gorushAnswer = z.object({
  counts: z.number(),
  logs: z.nullish(
    z.array(z.object({ notif_id: z.optional(z.string()), type: z.string(), error: z.string() })),
  ),
});

// APNs's reasons, then FCM's. BadDeviceToken is not one: a gateway set to the wrong Apple environment says it too.
const UNREGISTERED = /Unregistered|ExpiredToken|NotRegistered|not-registered|Requested entity was not found/i;

/** Sends one push to one device. Throws when another try may succeed. */
export async function pushThroughGorush(
  baseUrl: string,
  iosBundleId: string,
  { token, platform, title, message, target }: Push,
): Promise<'sent' | 'dead_token' | 'platform_off'> {
  const notification = {
    notif_id: randomUUID(),
    tokens: [token],
    title,
    message,
    // On iOS, expo-notifications hands the app only what is nested under `body`.
    data: { body: target },
    // For Android, gorush would read `topic` as an FCM topic and publish to it.
    ...(platform === 'ios'
      ? { platform: 1, topic: iosBundleId, push_type: 'alert', sound: 'default' }
      : { platform: 2, android: { priority: 'high', notification: { channel_id: 'default' } } }),
  };
  const response = await callGateway('push', `${baseUrl.replace(/\/+$/, '')}/api/push`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications: [notification] }),
  });

  const { data: answer } = gorushAnswer.safeParse(await response.json().catch(() => null));
  if (!answer) throw new GatewayError('The push gateway did not answer as gorush does');
  const failure = answer.logs?.find(
    (log) => log.type === 'failed-push' && log.notif_id === notification.notif_id,
  );
  if (!failure) return answer.counts === 0 ? 'platform_off' : 'sent';
  if (UNREGISTERED.test(failure.error)) return 'dead_token';
  throw new GatewayError(
    `The push was not delivered (${failure.error.replaceAll(token, '…').slice(0, 200)})`,
  );
}
