import { EventEmitter } from 'node:events';

/** The phone's side of notifications. `answer` is what its owner says to the prompt. */
export const pushSystem = () => ({
  permission: 'unasked',
  answer: 'granted',
  prompts: 0,
  token: 'token-of-this-phone',
  channels: [],
  tray: [],
  lastResponse: null,
  events: new EventEmitter(),
});

/** Stands in for expo-notifications, with the library's own reading of what native code hands over. */
export function notificationsOn(device) {
  const { mapNotification, mapNotificationResponse } = jest.requireActual(
    'expo-notifications/build/utils/mapNotificationResponse',
  );
  const { life, push } = device;
  const listenTo = (event, read) => (listener) => {
    const hear = (value) => life === device.life && listener(read(value));
    push.events.on(event, hear);
    return { remove: () => push.events.off(event, hear) };
  };
  const permissions = async () => ({
    granted: push.permission === 'granted',
    canAskAgain: push.permission !== 'denied',
  });

  return {
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: permissions,
    requestPermissionsAsync() {
      if (push.permission === 'unasked')
        Object.assign(push, { permission: push.answer, prompts: push.prompts + 1 });
      return permissions();
    },
    async getDevicePushTokenAsync() {
      // As on a phone, asking for the token also fires the event for a new one.
      push.events.emit('token', push.token);
      return { data: push.token };
    },
    setNotificationChannelAsync: async (id) => void push.channels.push(id),
    setNotificationHandler() {},
    addPushTokenListener: listenTo('token', (data) => ({ data })),
    addNotificationReceivedListener: listenTo('received', mapNotification),
    addNotificationResponseReceivedListener: listenTo('response', mapNotificationResponse),
    getLastNotificationResponse: () => push.lastResponse && mapNotificationResponse(push.lastResponse),
    clearLastNotificationResponse: () => void (push.lastResponse = null),
    dismissAllNotificationsAsync: async () => void (push.tray = []),
  };
}
