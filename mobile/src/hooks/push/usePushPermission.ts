import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { keys } from '@/hooks/query-keys';
import { devicePush } from '@/services/device/push';
import type { PushPermission } from '@/services/push-service';

/** Read again whenever the app comes to the front, since it can be changed in the phone's settings. */
export function usePushPermission(): { permission: PushPermission | undefined; turnOn: () => void } {
  const client = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: keys.pushPermission,
    queryFn: devicePush?.permission ?? skipToken,
    networkMode: 'always',
    staleTime: 0,
    meta: { transient: true },
  });
  const readAgain = (): Promise<void> => client.invalidateQueries({ queryKey: keys.pushPermission });
  return {
    permission,
    turnOn: () =>
      void (permission === 'blocked'
        ? Linking.openSettings()
        : devicePush?.register().then(readAgain, readAgain)),
  };
}
