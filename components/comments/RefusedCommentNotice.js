import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '../../hooks/useOutbox';
import { getRefusalMessage, useOverlays } from '../../hooks/useOverlays';

function isRefusedComment(item) {
  return item.type === 'savePostComment' && item.status === 'refused';
}

/** A refused comment shows only on its post, so this tells a member who has left that post. */
export default function RefusedCommentNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useOutbox();
  const { showActions } = useOverlays();

  useEffect(() => {
    function showNotice({ id, reason, payload: { postId } }) {
      const route = navigation.getCurrentRoute();
      if (route?.name === 'PostDetail' && route.params.postId === postId) return;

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
  }, [store, navigation, showActions, t]);

  return null;
}
