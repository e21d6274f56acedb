import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { usePostMenu } from '../../hooks/posts/usePostMenu';
import { useSpace } from '../../hooks/posts/useSpaces';
import MemberLine from '../members/MemberLine';
import IconButton from '../ui/IconButton';
import ProTag from '../ui/ProTag';
import Row from '../ui/Row';
import Tag from '../ui/Tag';

// Below this width a tag would truncate the name, so the caption shows the language instead.
const TAG_MIN_WINDOW_WIDTH = 350;

export default function PostCardHeader({ post, isLocked }) {
  const { t } = useTranslation();
  const { getLocalizedText, formatAge } = useLocale();
  const space = useSpace(post.spaceId);
  const showPostMenu = usePostMenu();
  const { width, fontScale } = useWindowDimensions();
  const canShowTag = width / fontScale >= TAG_MIN_WINDOW_WIDTH;
  const language = t(`posts.languageTags.${post.lang}`);
  const caption = [
    space && getLocalizedText(space, 'name'),
    formatAge(post.createdAt),
    !canShowTag && language,
  ];

  return (
    <MemberLine
      userId={post.authorId}
      caption={caption.filter(Boolean).join(' · ')}
      style={styles.header}
      trailing={
        <Row style={styles.trailing}>
          {canShowTag && (isLocked ? <ProTag /> : <Tag label={language} color="secondary" />)}
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="muted"
            label={t('common.more')}
            onPress={() => showPostMenu(post)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: SPACING.md, paddingVertical: SPACING.sm },
  trailing: { columnGap: 0 },
});
