import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { isNotificationEnabled } from '../../functions/shared/alerts';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import { useRsvpSessions } from '../../hooks/live/useRsvps';
import { useOnForeground } from '../../hooks/useOnForeground';
import { setReminders } from '../../services/live/reminders';

/** Keeps the phone's reminders equal to the member's RSVPs. It renders nothing. */
export default function ReminderSync() {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { notifications } = useServices().device;
  const { permission } = useNotificationPermission();
  const { sessions } = useRsvpSessions();
  const isEnabled = isNotificationEnabled(useMember(), 'reminder') && permission === 'granted';

  // Android can deliver a reminder late, so the text gives the start time and not "in one hour".
  function buildContent({ title, startsAt }) {
    return { title, body: t('live.reminderBody', { time: formatTime(startsAt) }), sound: true };
  }

  function reconcileReminders() {
    if (sessions && permission) setReminders(notifications, isEnabled ? sessions : [], buildContent);
  }

  const handleChange = useEffectEvent(reconcileReminders);
  useEffect(() => handleChange(), [sessions, permission, isEnabled, t]);
  // The time zone and Android's exact-alarm permission change only while the app is in the background.
  useOnForeground(reconcileReminders);

  return null;
}
