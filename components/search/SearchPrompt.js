import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSpaces } from '../../hooks/posts/useSpaces';
import SpaceChips from '../posts/SpaceChips';
import Row from '../ui/Row';
import ScrollContent from '../ui/ScrollContent';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';

/** What Search shows before a word is typed. It starts at the top, because the keyboard is open. */
export default function SearchPrompt() {
  const { t } = useTranslation();
  const hasSpaces = useSpaces().data?.length > 0;

  return (
    <ScrollContent keyboardDismissMode="on-drag" contentStyle={styles.content}>
      <View>
        <SectionTitle>{t('search.promptTitle')}</SectionTitle>
        <Text color="secondary">{t('search.promptMessage')}</Text>
      </View>
      {hasSpaces && (
        <View>
          <Text variant="label" color="muted">
            {t('search.browseSpaces')}
          </Text>
          <Row isWrapping>
            <SpaceChips />
          </Row>
        </View>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingTop: SPACING.xl },
});
