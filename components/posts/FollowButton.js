import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/ThemeContext';
import { useFollows } from '../../hooks/posts/useFollows';
import Button from '../ui/Button';

export default function FollowButton({ spaceId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { followedSpaceIds, setFollow } = useFollows();
  const isFollowed = followedSpaceIds?.includes(spaceId) ?? false;

  return (
    <Button
      isCompact
      variant={isFollowed ? 'secondary' : 'primary'}
      icon={isFollowed ? 'checkmark' : undefined}
      iconColor="success"
      label={isFollowed ? t('posts.space.followed') : t('posts.space.follow')}
      aria-selected={isFollowed}
      disabled={!followedSpaceIds}
      onPress={() => setFollow(spaceId, !isFollowed)}
      style={isFollowed && { backgroundColor: colors.card }}
    />
  );
}
