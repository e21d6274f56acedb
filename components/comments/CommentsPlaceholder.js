import { useTranslation } from 'react-i18next';

import { useThread } from '../../context/ThreadContext';
import EmptyState from '../ui/EmptyState';
import QueryPlaceholder from '../ui/QueryPlaceholder';
import SkeletonRows from '../ui/SkeletonRows';

/** The loading, error and empty states of the comments on `version`. Omit `onRequestPin` without images. */
export default function CommentsPlaceholder({ query, post, version, onSelectVersion, onRequestPin }) {
  const { t } = useTranslation();
  const { isPostAuthor } = useThread();
  if (query.data === undefined || query.hasNextPage) {
    return <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={3} pictureSize={38} />} />;
  }

  const previousVersionAction = version > 1 && {
    variant: 'secondary',
    label: t('comments.empty.openVersion', { version: version - 1 }),
    onPress: () => onSelectVersion(version - 1),
  };
  const pinAction = onRequestPin &&
    post.kind === 'work' &&
    !isPostAuthor && {
      variant: 'secondary',
      icon: 'locate-outline',
      iconColor: 'accent',
      label: t('comments.empty.addPin'),
      onPress: onRequestPin,
    };

  return (
    <EmptyState
      title={
        post.version > 1
          ? t('comments.empty.versionTitle', { version })
          : t(`comments.empty.titles.${post.kind}`)
      }
      message={isPostAuthor ? t('comments.empty.authorMessage') : t(`comments.empty.messages.${post.kind}`)}
      action={previousVersionAction || pinAction}
    />
  );
}
