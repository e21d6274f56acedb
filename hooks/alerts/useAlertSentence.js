import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import { SCORE_MAX } from '../../functions/shared/challenges';

/** Returns what `alert` says. `actor` is a profile, null for a former member or undefined while it loads. */
export function useAlertSentence(alert, actor) {
  const { t } = useTranslation();
  const { formatTime, getLocalizedText } = useLocale();
  const name = actor === null ? t('members.former') : (actor?.displayName ?? t('alerts.unknownMember'));

  switch (alert.variant ?? alert.type) {
    case 'removed':
      return t([`alerts.removed.${alert.targetType}`, 'alerts.sentences.unknown']);
    case 'like':
      return alert.likeCount > 1
        ? t('alerts.sentences.likes', { name, count: alert.likeCount - 1 })
        : t('alerts.sentences.like', { name });
    case 'review':
      return t('alerts.sentences.review', { score: alert.score, total: SCORE_MAX });
    case 'reminder':
      return t('alerts.sentences.reminder', { title: alert.title, time: formatTime(alert.startsAt) });
    case 'badge':
      return t('alerts.sentences.badge', { name: getLocalizedText(alert, 'name') });
    default:
      return t([`alerts.sentences.${alert.variant}`, 'alerts.sentences.unknown'], { name });
  }
}
