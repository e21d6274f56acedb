import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { showForegroundNotifications } from '../../services/alerts/foregroundNotifications';
import { subscribeToNotificationTaps } from '../../services/alerts/notificationTaps';
import { useMarkAlertsRead } from './useMarkAlertsRead';

/** Marks the cached results whose key holds an id of the notification's target as out of date. */
function invalidateTargetQueries(queryClient, data) {
  const targetIds = Object.values(data?.params ?? {});
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey.some((keyPart) => targetIds.includes(keyPart)),
  });
}

/** Shows notifications in the foreground and opens the target of a tapped one. Use it outside any screen. */
export function useNotificationHandlers() {
  const { push, storage, device } = useServices();
  const { queryClient } = useAccount();
  const navigation = useNavigation();
  const { markAlertRead } = useMarkAlertsRead();
  const { notifications } = device;

  useEffect(
    () => showForegroundNotifications(notifications, navigation.getCurrentRoute),
    [notifications, navigation],
  );

  useEffect(
    () => push.onReceive(({ data }) => invalidateTargetQueries(queryClient, data)),
    [push, queryClient],
  );

  const handleTap = useEffectEvent((data) => {
    if (data?.alertId) markAlertRead(data.alertId, Date.now()).catch(console.warn);
    invalidateTargetQueries(queryClient, data);
    // A newer server can name a screen that this version of the app lacks.
    const isKnownRoute = navigation.getRootState()?.routeNames.includes(data?.routeName);
    if (isKnownRoute) navigation.navigate(data.routeName, data.params);
    else navigation.navigate('Alerts');
  });
  useEffect(
    () => subscribeToNotificationTaps({ notifications, storage, onTap: handleTap }),
    [notifications, storage],
  );
}
