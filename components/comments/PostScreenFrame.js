import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { usePostMenu } from '../../hooks/posts/usePostMenu';
import { useSpace } from '../../hooks/posts/useSpaces';
import IconButton from '../ui/IconButton';
import Screen from '../ui/Screen';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function SpaceLink({ space }) {
  const navigation = useNavigation();
  const { getLocalizedText } = useLocale();

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Space', { spaceId: space.id })}
      style={styles.link}
    >
      <Text variant="heading" numberOfLines={1}>
        {getLocalizedText(space, 'name')}
      </Text>
    </Touchable>
  );
}

function MenuButton({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showPostMenu = usePostMenu();

  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={22}
      color="secondary"
      label={t('comments.post.menu')}
      onPress={() => showPostMenu(post, { onDeleted: navigation.goBack })}
    />
  );
}

/** The post's screen in every state, titled by its space. `post` may be missing. */
export default function PostScreenFrame({ post, hasMenu, ...screenProps }) {
  const { t } = useTranslation();
  const space = useSpace(post?.spaceId);

  return (
    <Screen
      title={space ? <SpaceLink space={space} /> : t('comments.post.title')}
      actions={hasMenu && <MenuButton post={post} />}
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
