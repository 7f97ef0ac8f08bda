import type { PushService } from '@/services/push-service';

/** The server pushes only to phones. */
export const devicePush: PushService | null = null;
