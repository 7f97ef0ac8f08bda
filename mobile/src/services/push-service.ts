import type { PushTarget } from '@hiring/domain/schemas/notification';

/** `blocked` means that only the phone's settings can turn notifications on. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

type Stop = () => void;

export interface PushService {
  /** Never prompts. */
  permission(): Promise<PushPermission>;
  /** Asks for permission if it may. Null when it is denied. */
  register(): Promise<string | null>;
  onReceive(handler: (target: PushTarget) => void): Stop;
  /** Also delivers, once, the tap that launched the app. */
  onOpen(handler: (target: PushTarget) => void): Stop;
  onNewToken(handler: (token: string) => void): Stop;
  /** Takes this app's pushes out of the tray. */
  clear(): void;
}
