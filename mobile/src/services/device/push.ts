import type { PushTarget } from '@hiring/domain/schemas/notification';
import { isRunningInExpoGo } from 'expo';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { textIn } from '@/locales/text';
import type { PushService } from '@/services/push-service';
import { appLanguage } from '@/state/preferences';

/** Both platforms hand over what the server put under `data.body`. Another sender's push has no job. */
function deliver({ request }: Notification, handler: (target: PushTarget) => void): void {
  const { kind, jobId, workerId } = (request.content.data ?? {}) as Partial<PushTarget>;
  if (kind && jobId) handler({ kind, jobId, workerId });
}

let lastOpenedId: string | undefined;

const phonePush: PushService = {
  async permission() {
    // Android 13 says "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },

  async register() {
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === 'android')
      await setNotificationChannelAsync('default', {
        name: textIn(appLanguage())('notifications.channel'),
        importance: AndroidImportance.HIGH,
      });
    const { granted } = await requestPermissionsAsync();
    return granted ? String((await getDevicePushTokenAsync()).data) : null;
  },

  onReceive(handler) {
    const shown = {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    };
    setNotificationHandler({ handleNotification: () => Promise.resolve(shown) });
    const subscription = addNotificationReceivedListener((notification) => deliver(notification, handler));
    return () => {
      subscription.remove();
      setNotificationHandler(null);
    };
  },

  onOpen(handler) {
    function open(response: NotificationResponse | null): void {
      if (!response) return;
      clearLastNotificationResponse();
      // The tap that launches the app can come both as the last response and as an event.
      if (response.notification.request.identifier === lastOpenedId) return;
      lastOpenedId = response.notification.request.identifier;
      deliver(response.notification, handler);
    }
    const subscription = addNotificationResponseReceivedListener(open);
    open(getLastNotificationResponse());
    return () => subscription.remove();
  },

  onNewToken(handler) {
    const subscription = addPushTokenListener(({ data }) => handler(String(data)));
    return () => subscription.remove();
  },

  clear: () => void dismissAllNotificationsAsync(),
};

/** Null in Expo Go, which has no push token of this app's. */
export const devicePush: PushService | null = isRunningInExpoGo() ? null : phonePush;
