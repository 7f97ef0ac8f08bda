import { useMutation } from '@tanstack/react-query';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { newsText } from '@/locales/news';
import { fetchNotifications } from '@/services/notifications.service';
import { emitLocalPush, localPush } from '@/services/push/local-push';
import { showToast } from '@/state/toast';
import { usePushService } from './usePushPermission';

/** Replays the newest notification as a push, with a toast for its banner. Null unless pushes are local. */
export function useTestPush(): (() => void) | null {
  const t = useText();
  const showFailure = useFailureToast();
  const { mutate } = useMutation({
    mutationFn: () => fetchNotifications({ limit: 1 }),
    onSuccess({ items: [newest] }) {
      if (!newest) return showToast(t('notifications.nothingToTest'));
      emitLocalPush('receive', newest);
      showToast(newsText(newest, t), {
        label: t('notifications.open'),
        onPress: () => emitLocalPush('open', newest),
      });
    },
    onError(failure) {
      showFailure(failure, () => mutate());
    },
  });
  return usePushService() === localPush ? () => mutate() : null;
}
