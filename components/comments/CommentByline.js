import { useTranslation } from 'react-i18next';

import { useLocale } from '../../context/LocaleContext';
import MemberLine from '../members/MemberLine';

/** Who wrote `comment`, of which kind it is, and when. Other props go to MemberLine. */
export default function CommentByline({ comment, isCompact = false, ...props }) {
  const { t } = useTranslation();
  const { formatAge } = useLocale();
  const captionParts = [
    t(`comments.kinds.${comment.kind}`),
    comment.isByAuthor && t('comments.byAuthor'),
    formatAge(comment.createdAt),
    comment.editedAt && t('comments.edited'),
  ];

  return (
    <MemberLine
      userId={comment.authorId}
      avatarSize={isCompact ? 30 : 38}
      caption={captionParts.filter(Boolean).join(' · ')}
      {...props}
    />
  );
}
