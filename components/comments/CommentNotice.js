import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import CommentFrame from './CommentFrame';

const ICONS = { removed: 'shield-outline', deleted: 'trash-outline', hidden: 'eye-off-outline' };

/** Replaces a comment whose text is not shown. `reason` is a key of ICONS. */
export default function CommentNotice({ reason, isReply }) {
  const { t } = useTranslation();

  return (
    <CommentFrame isReply={isReply}>
      <Row style={styles.notice}>
        <Icon name={ICONS[reason]} size={16} color="muted" />
        <Text variant="label" weight="regular" color="muted" style={styles.text}>
          {reason === 'removed' ? t('common.removedByModerators') : t(`comments.notices.${reason}`)}
        </Text>
      </Row>
    </CommentFrame>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 2, paddingBottom: SPACING.md },
  text: { flex: 1 },
});
