import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getComparableVersions, getPostVersions } from '../../functions/shared/postVersions';
import Button from '../ui/Button';
import ChipRow from '../ui/ChipRow';
import Row from '../ui/Row';
import VersionChips from './VersionChips';

/** Switches between the versions of `post`, newest first, and opens their comparison. */
export default function VersionBar({ post, version, onSelectVersion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const versionNumbers = getPostVersions(post).map((postVersion) => postVersion.version);

  return (
    <Row gap="xs" style={styles.bar}>
      <ChipRow style={styles.chips}>
        <VersionChips
          versionNumbers={versionNumbers.toReversed()}
          selectedVersion={version}
          onSelect={onSelectVersion}
        />
      </ChipRow>
      {getComparableVersions(post).length > 1 && (
        <Button
          variant="link"
          icon="swap-horizontal"
          label={t('comments.compare.open')}
          onPress={() => navigation.navigate('CompareVersions', { postId: post.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.xs, paddingEnd: SPACING.lg },
  chips: { flexGrow: 1, flexShrink: 1 },
});
