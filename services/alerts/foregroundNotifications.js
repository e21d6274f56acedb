function isCurrentRoute(data, currentRoute) {
  return (
    data?.routeName === currentRoute?.name &&
    Object.entries(data?.params ?? {}).every(([name, value]) => currentRoute.params?.[name] === value)
  );
}

/**
 * Shows notifications that arrive in the foreground, except those about the screen that is open.
 * Returns the function that removes the handler.
 */
export function showForegroundNotifications(notifications, getCurrentRoute) {
  notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const shouldShow = !isCurrentRoute(request.content.data, getCurrentRoute());
      return {
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        // Android shows no banner without the sound.
        shouldPlaySound: shouldShow,
        // The app sets the badge from the unread alerts.
        shouldSetBadge: false,
      };
    },
  });
  return () => notifications.setNotificationHandler(null);
}
