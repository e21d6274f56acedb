import { useQuery, useQueryClient } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';

import { useServices } from '../../context/ServicesContext';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '../../services/alerts/notificationPermission';
import { TRANSIENT_QUERY_OPTIONS } from '../../services/storage/persistQueries';

const PERMISSION_KEY = ['notificationPermission'];

/** `permission` is that of getNotificationPermission, read again on foreground; undefined at first. */
export function useNotificationPermission() {
  const { notifications } = useServices().device;
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: PERMISSION_KEY,
    queryFn: () => getNotificationPermission(notifications),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission() {
    await requestNotificationPermission(notifications);
    // A first read that is still running would otherwise report the state from before the prompt.
    await queryClient.cancelQueries({ queryKey: PERMISSION_KEY });
    await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  }

  return {
    permission,
    requestPermission,
    /** Shows the system prompt, or the phone's settings once the system no longer prompts. */
    enableNotifications: () => (permission === 'denied' ? openSettings() : requestPermission()),
  };
}
