import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useThread } from '../../context/ThreadContext';
import { canAddVersion } from '../../functions/shared/postVersions';
import { useUnsentVersion } from '../../hooks/comments/useUnsentVersion';
import Button from '../ui/Button';
import UnsentVersionCard from './UnsentVersionCard';

/** For the post's author: the button that adds a version, or the version that is in the outbox. */
export default function NextVersionSlot({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canComment } = useThread();
  const unsentItem = useUnsentVersion(post.id);

  if (unsentItem) return <UnsentVersionCard item={unsentItem} />;
  if (!canComment || !canAddVersion(post)) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="layers-outline"
      iconColor="accent"
      label={t('comments.versions.add')}
      onPress={() => navigation.navigate('AddVersion', { postId: post.id })}
    />
  );
}
