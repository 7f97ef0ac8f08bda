import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { keys } from '@/hooks/query-keys';
import { useServerMode } from '@/hooks/useServerMode';
import { devicePush } from '@/services/device/push';
import { localPush } from '@/services/push/local-push';
import type { PushPermission, PushService } from '@/services/push/push-service';

/** Null where no push can arrive and the server is a real one, which must not get a fake token. */
export function usePushService(): PushService | null {
  const mode = useServerMode();
  return devicePush ?? (mode === 'demo' || mode === 'test' ? localPush : null);
}

/** Read again whenever the app comes to the front, since it can be changed in the phone's settings. */
export function usePushPermission(): { permission: PushPermission | undefined; turnOn: () => void } {
  const push = usePushService();
  const client = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: keys.pushPermission,
    queryFn: push ? () => push.permission() : skipToken,
    networkMode: 'always',
    staleTime: 0,
    meta: { transient: true },
  });
  const readAgain = (): Promise<void> => client.invalidateQueries({ queryKey: keys.pushPermission });
  return {
    permission,
    turnOn: () =>
      void (permission === 'blocked' ? Linking.openSettings() : push?.register().then(readAgain, readAgain)),
  };
}
