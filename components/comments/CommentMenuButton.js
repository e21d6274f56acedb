import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useCommentMenu } from '../../hooks/comments/useCommentMenu';
import { useMemberName } from '../../hooks/safety/useMemberName';
import { useOverlays } from '../../hooks/useOverlays';
import IconButton from '../ui/IconButton';
import CommentEditor from './CommentEditor';

export default function CommentMenuButton({ comment, isEditable = false }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const name = useMemberName(comment.authorId);

  function openEditor() {
    showSheet(({ closeSheet }) => <CommentEditor comment={comment} onClose={closeSheet} />, {
      title: t('comments.editTitle'),
    });
  }
  const showCommentMenu = useCommentMenu(comment, { onEdit: isEditable ? openEditor : undefined });

  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={18}
      color="muted"
      label={t('comments.menu', { name })}
      onPress={showCommentMenu}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginStart: 'auto', marginEnd: -SPACING.sm },
});
