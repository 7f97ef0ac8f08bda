import type { Context } from '../context';
import { pushThroughGorush } from '../gateways/push';
import { handle, type Handler } from '../queue/queue';
import { groupPushes } from './notify';
import { addresseeOf, dropDevice, gatherBurst, sendPush, type Delivery } from './push-queries';
import { pushText } from './push-text';

async function deliver({ db, settings, log }: Context, delivery: Delivery): Promise<void> {
  const { pushGatewayUrl, iosBundleId } = settings;
  if (!pushGatewayUrl) return;
  const addressee = await addresseeOf(db, delivery);
  // An empty name is that of a worker who has been erased since.
  if (!addressee || addressee.workerName === '') return;

  const { kind, jobId, workerId, count, deviceId } = delivery;
  const { token, platform, language, jobTitle, workerName } = addressee;
  const result = await pushThroughGorush(pushGatewayUrl, iosBundleId, {
    token,
    platform,
    title: jobTitle,
    message: pushText(kind, language, workerName ?? count),
    target: { kind, jobId, workerId },
  });
  if (result === 'dead_token') await dropDevice(db, deviceId);
  if (result === 'platform_off') log.warn({ platform }, 'The push gateway has this platform switched off');
}

export function pushWork(context: Context): Handler[] {
  return [
    handle(groupPushes, (burst) => gatherBurst(context.db, burst, context.settings.pushGapSeconds)),
    handle(sendPush, (delivery) => deliver(context, delivery)),
  ];
}
