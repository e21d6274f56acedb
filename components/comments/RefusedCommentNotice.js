import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '../../hooks/useOutbox';
import { getRefusalMessage, useOverlays } from '../../hooks/useOverlays';

function isRefusedComment(item) {
  return item.type === 'savePostComment' && item.status === 'refused';
}

/** Announces a refused comment, whose row may be out of view. Away from its post, it offers to open it. */
export default function RefusedCommentNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useOutbox();
  const { showActions, showToast } = useOverlays();

  useEffect(() => {
    function showNotice({ id, reason, payload: { postId } }) {
      const route = navigation.getCurrentRoute();
      if (route?.name === 'PostDetail' && route.params.postId === postId) {
        showToast(t('comments.refusedTitle'), { tone: 'danger' });
        return;
      }

      showActions({
        title: t('comments.refusedTitle'),
        message: getRefusalMessage(t, reason),
        actions: [
          {
            label: t('comments.openRefused'),
            icon: 'chatbubble-outline',
            onPress: () => navigation.navigate('PostDetail', { postId, commentId: id }),
          },
          { label: t('common.close'), icon: 'close-outline' },
        ],
      });
    }

    return store.subscribe(({ items }, { items: previousItems }) => {
      const refusedItem = items.find((item) => isRefusedComment(item) && !previousItems.includes(item));
      if (refusedItem) showNotice(refusedItem);
    });
  }, [store, navigation, showActions, showToast, t]);

  return null;
}
