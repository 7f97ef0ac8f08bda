import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshForNews, useOpenNews } from '@/hooks/notifications/useOpenNews';
import { keys } from '@/hooks/query-keys';
import { devicePush } from '@/services/device/push';
import { markPushRead } from '@/services/notifications.service';
import { currentSession } from '@/state/session';
import { usePushRegistration } from './usePushRegistration';

/** Registers for pushes, refreshes what one is about when it arrives, and opens that when it is tapped. */
export function usePushes(): void {
  const client = useQueryClient();
  const open = useOpenNews();
  const { mutate: markRead } = useMutation({
    mutationFn: markPushRead,
    onSuccess: () => client.invalidateQueries({ queryKey: keys.notifications }),
  });
  usePushRegistration();

  useEffect(() => devicePush?.onReceive(({ jobId }) => refreshForNews(client, jobId)), [client]);
  useEffect(
    () =>
      devicePush?.onOpen((target) => {
        // An account without a profile has no jobs, so the push was another account's.
        if (currentSession()?.isNew) return;
        open(target);
        markRead(target);
      }),
    [open, markRead],
  );
}
