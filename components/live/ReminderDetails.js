import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { isNotificationEnabled } from '../../functions/shared/alerts';
import { useNotificationPermission } from '../../hooks/alerts/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { hasExactAlarmSetting, openExactAlarmSettings } from '../../services/live/exactAlarmSettings';
import { getReminderTimeMs } from '../../services/live/reminders';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import ReminderHint from './ReminderHint';

/** Says when the reminder for `session` comes, or why it will not. */
export default function ReminderDetails({ session }) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const member = useMember();
  const { permission } = useNotificationPermission();
  const nowMs = useNow();
  const reminderTimeMs = getReminderTimeMs(session);

  if (reminderTimeMs <= nowMs) return null;
  if (permission !== 'granted' || !isNotificationEnabled(member, 'reminder')) return <ReminderHint />;

  return (
    <Card>
      <ListRow
        icon="notifications-outline"
        label={t('live.reminderAt', { time: formatTime(reminderTimeMs) })}
      />
      {hasExactAlarmSetting() && (
        <ListRow
          icon="alarm-outline"
          label={t('live.exactAlarm')}
          description={t('live.exactAlarmDescription')}
          onPress={openExactAlarmSettings}
        />
      )}
    </Card>
  );
}
