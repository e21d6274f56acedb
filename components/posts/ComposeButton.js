import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import FloatingButton from '../ui/FloatingButton';

/** Opens Compose, in `spaceId` when there is one. */
export default function ComposeButton({ spaceId, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FloatingButton
      label={t('posts.compose.newTitle')}
      onPress={() => navigation.navigate('Compose', { spaceId })}
      {...props}
    />
  );
}
