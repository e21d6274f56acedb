import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from './useNotificationPermission';
import { useUnreadAlerts } from './useUnreadAlerts';

/** Keeps the number on the app icon equal to the unread count. */
export function useAppIconBadge() {
  const { push } = useServices();
  const { unreadCount } = useUnreadAlerts();
  // iOS ignores the badge until it has the permission, so a change of permission sets it again.
  const { permission } = useNotificationPermission();
  const badgeCountRef = useRef(0);

  useEffect(() => {
    if (unreadCount === undefined) return;
    // On Android a zero dismisses every delivered notification, a fresh reminder included.
    if (Platform.OS === 'android' && unreadCount === 0 && badgeCountRef.current === 0) return;

    badgeCountRef.current = unreadCount;
    push.setBadge(unreadCount).catch(console.warn);
  }, [push, unreadCount, permission]);
}
