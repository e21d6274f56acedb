const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
const IOS_PENDING_MAX_COUNT = 64;

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function getTriggerTimeMs(trigger) {
  if (trigger.date instanceof Date) return trigger.date.getTime();
  if (typeof trigger.date === 'number') return trigger.date;
  throw new TypeError(`trigger.date must be a Date or milliseconds, received ${trigger.date}`);
}

/**
 * One phone's expo-notifications module, with the platform differences of SDK 57. `promptAnswer` is what
 * the member answers to the permission prompt. Tests drive and inspect the phone through `system`.
 */
export function createFakeNotifications({
  platform = 'ios',
  permission = 'undetermined',
  promptAnswer = 'granted',
} = {}) {
  const scheduledRequests = new Map();
  const receivedListeners = new Set();
  const responseListeners = new Set();
  let permissionStatus = permission;
  let deliveredNotifications = [];
  let deliveryCount = 0;
  let badgeCount = 0;
  let handler = null;
  let lastResponse = null;

  function getPermissionResponse() {
    const granted = permissionStatus === 'granted';
    const status = platform === 'android' && !granted ? 'denied' : permissionStatus;
    return { status, granted, canAskAgain: permissionStatus !== 'denied' };
  }

  async function deliverRequest(request, { isForeground }) {
    if (permissionStatus !== 'granted') return null;

    const notification = { request, date: platform === 'ios' ? Date.now() / 1000 : Date.now() };
    if (isForeground) {
      receivedListeners.forEach((listener) => listener(notification));
      const behavior = await handler?.handleNotification(notification);
      if (!behavior?.shouldShowList) return null;
    }
    deliveredNotifications.push(notification);
    return notification;
  }

  async function scheduleNotificationAsync({ identifier, content, trigger }) {
    const request = { identifier, content, trigger };
    if (trigger?.type !== 'date') {
      if (trigger !== null && !trigger.channelId) throw new TypeError('trigger needs a type or a channelId');
      await deliverRequest(request, { isForeground: true });
      return identifier;
    }

    const timeMs = getTriggerTimeMs(trigger);
    scheduledRequests.delete(identifier);
    if (timeMs <= Date.now()) {
      if (platform === 'ios') throw new Error(`trigger.date must be in the future, received ${timeMs}`);
      return identifier;
    }

    scheduledRequests.set(identifier, { ...request, timeMs });
    if (platform === 'ios' && scheduledRequests.size > IOS_PENDING_MAX_COUNT) {
      scheduledRequests.delete(scheduledRequests.keys().next().value);
    }
    return identifier;
  }

  const system = {
    getScheduledRequests: () => [...scheduledRequests.values()],
    getDeliveredNotifications: () => deliveredNotifications,
    getBadgeCount: () => badgeCount,

    setPermission(status) {
      permissionStatus = status;
    },

    /** Delivers the scheduled notifications that are due at `timeMs`, with the app in the background. */
    async advanceTo(timeMs) {
      for (const request of system.getScheduledRequests().filter((entry) => entry.timeMs <= timeMs)) {
        scheduledRequests.delete(request.identifier);
        await deliverRequest(request, { isForeground: false });
      }
    },

    /** Returns the delivered notification, or null when the phone does not show it. */
    deliverPush(content, { isForeground = false } = {}) {
      deliveryCount += 1;
      const request = { identifier: `push-${deliveryCount}`, content, trigger: { type: 'push' } };
      return deliverRequest(request, { isForeground });
    },

    /** Before the app renders, this is the tap that launches it. */
    tapNotification(notification) {
      deliveredNotifications = deliveredNotifications.filter((entry) => entry !== notification);
      const response = { notification, actionIdentifier: DEFAULT_ACTION_IDENTIFIER };
      lastResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };

  return {
    system,
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },

    getPermissionsAsync: async () => getPermissionResponse(),
    async requestPermissionsAsync() {
      if (permissionStatus === 'undetermined') permissionStatus = promptAnswer;
      return getPermissionResponse();
    },
    unregisterForNotificationsAsync: async () => {},
    getDevicePushTokenAsync: async () => ({ type: platform, data: `${platform}-device-token` }),
    setNotificationChannelAsync: async () => {},
    setNotificationHandler(nextHandler) {
      handler = nextHandler;
    },

    scheduleNotificationAsync,
    getAllScheduledNotificationsAsync: async () => system.getScheduledRequests(),
    async cancelScheduledNotificationAsync(identifier) {
      scheduledRequests.delete(identifier);
    },

    async dismissAllNotificationsAsync() {
      deliveredNotifications = [];
    },
    async setBadgeCountAsync(count) {
      if (platform === 'ios' && permissionStatus !== 'granted') return false;
      if (platform === 'android' && count === 0) deliveredNotifications = [];
      badgeCount = count;
      return true;
    },

    addNotificationReceivedListener: (listener) => addListener(receivedListeners, listener),
    addNotificationResponseReceivedListener: (listener) => addListener(responseListeners, listener),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
  };
}
