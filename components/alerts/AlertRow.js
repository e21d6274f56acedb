import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { getAlertRoute } from '../../functions/shared/alerts';
import { useAlertSentence } from '../../hooks/alerts/useAlertSentence';
import { useMarkAlertsRead } from '../../hooks/alerts/useMarkAlertsRead';
import { useOverlays } from '../../hooks/useOverlays';
import { useProfile } from '../../hooks/useProfile';
import EmphasizedText from '../ui/EmphasizedText';
import Rhombus from '../ui/Rhombus';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Thumbnail from '../ui/Thumbnail';
import TouchableRow from '../ui/TouchableRow';
import UserText from '../ui/UserText';
import AlertIcon from './AlertIcon';

const THUMBNAIL_SIZE = 44;
const UNREAD_DOT_SIZE = 10;

function AlertRow({ alert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useLocale();
  const { showError } = useOverlays();
  const { markAlertRead } = useMarkAlertsRead();
  const actor = useProfile(alert.actorId);
  const sentence = useAlertSentence(alert, actor);
  // A reminder's sentence already holds its title.
  const postTitle = alert.type === 'reminder' ? null : alert.title;
  const age = formatAge(alert.createdAt);

  function openAlert() {
    if (!alert.read) markAlertRead(alert.id, alert.createdAt).catch(showError);
    const { routeName, params } = getAlertRoute(alert);
    navigation.navigate(routeName, params);
  }

  return (
    <TouchableRow
      label={[!alert.read && t('alerts.unread'), sentence, postTitle, age].filter(Boolean).join('. ')}
      onPress={openAlert}
    >
      <AlertIcon type={alert.type} actor={actor} />
      <View style={styles.text}>
        <EmphasizedText variant="label" weight="regular" color={alert.read ? 'secondary' : 'text'}>
          {sentence}
        </EmphasizedText>
        <Row gap="xs">
          <Text variant="caption" color="muted" style={styles.age}>
            {postTitle ? `${age} ·` : age}
          </Text>
          {postTitle ? (
            <UserText variant="caption" color="muted" numberOfLines={1} containerStyle={styles.postTitle}>
              {postTitle}
            </UserText>
          ) : null}
        </Row>
      </View>
      {alert.thumbUrl ? <Thumbnail url={alert.thumbUrl} size={THUMBNAIL_SIZE} /> : null}
      {!alert.read && <Rhombus size={UNREAD_DOT_SIZE} />}
    </TouchableRow>
  );
}

export default memo(AlertRow);

const styles = StyleSheet.create({
  text: { flex: 1 },
  age: { flexShrink: 0 },
  postTitle: { flexShrink: 1 },
});
