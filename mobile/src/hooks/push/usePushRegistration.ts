import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { keys } from '@/hooks/query-keys';
import { useLanguage } from '@/hooks/useText';
import { addPushToken } from '@/services/account.service';
import { devicePush } from '@/services/device/push';
import { usePushPermission } from './usePushPermission';

/** Done once per launch, and tried again on reconnecting and every minute until it works. */
const untilDone = {
  staleTime: Infinity,
  // Forgotten when its key changes, so that going back to an earlier language is sent too.
  gcTime: 0,
  refetchInterval: ({ state }: { state: { status: string } }) => state.status === 'error' && 60_000,
  meta: { transient: true },
};

/** Keeps the server told of this phone's token and language. It never prompts. */
export function usePushRegistration(): void {
  const client = useQueryClient();
  const { permission } = usePushPermission();
  const language = useLanguage();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  const { data: token } = useQuery({
    ...untilDone,
    queryKey: keys.pushToken,
    queryFn: devicePush && permission === 'granted' ? devicePush.register : skipToken,
  });
  useEffect(() => devicePush?.onNewToken((next) => client.setQueryData(keys.pushToken, next)), [client]);

  useQuery({
    ...untilDone,
    queryKey: keys.pushRegistration(token, language),
    queryFn: token ? () => addPushToken({ token, platform, language }).then(() => true) : skipToken,
  });
}
