import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getImages } from '../../functions/shared/images';
import { getComparableVersions } from '../../functions/shared/postVersions';
import Chip from '../ui/Chip';
import DirectionView from '../ui/DirectionView';
import ScrollContent from '../ui/ScrollContent';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import ChipGroup from './ChipGroup';
import ComparisonSlider from './ComparisonSlider';
import ComparisonThumbnails from './ComparisonThumbnails';
import VersionChips from './VersionChips';
import VersionNote from './VersionNote';

/** Compares two versions of `post`, at first the newest two. `before` is always the older one. */
export default function VersionComparison({ post }) {
  const { t } = useTranslation();
  const versions = getComparableVersions(post);
  const versionNumbers = versions.map(({ version }) => version);
  const [selection, setSelection] = useState({ before: versionNumbers.at(-2), after: versionNumbers.at(-1) });
  const [requestedImageIndex, setRequestedImageIndex] = useState(0);

  const before = versions.find(({ version }) => version === selection.before);
  const after = versions.find(({ version }) => version === selection.after);
  const imageCount = Math.max(before.imageUrls.length, after.imageUrls.length);
  const imageIndex = Math.min(requestedImageIndex, imageCount - 1);

  /** A version with fewer images shows its last one. */
  function getSide(postVersion) {
    const images = getImages(postVersion);
    const label = t('comments.versions.name', { version: postVersion.version });
    return { label, image: images[imageIndex] ?? images.at(-1) };
  }

  const [beforeSide, afterSide] = [before, after].map(getSide);

  return (
    <ScrollContent contentStyle={styles.content}>
      <View style={styles.slider}>
        <DirectionView aria-hidden direction="ltr" style={styles.legend}>
          <Tag label={beforeSide.label} color="secondary" />
          <Tag label={afterSide.label} color="accent" />
        </DirectionView>
        <ComparisonSlider before={beforeSide} after={afterSide} />
        <Text variant="caption" color="muted" align="center" style={styles.inset}>
          {t('comments.compare.hint')}
        </Text>
      </View>
      {imageCount > 1 && (
        <ChipGroup label={t('comments.compare.images')}>
          {Array.from({ length: imageCount }, (_, index) => (
            <Chip
              key={index}
              label={t('comments.compare.image', { position: index + 1 })}
              isSelected={index === imageIndex}
              onPress={() => setRequestedImageIndex(index)}
            />
          ))}
        </ChipGroup>
      )}
      {versions.length > 2 && (
        <>
          <ChipGroup label={t('comments.compare.before')}>
            <VersionChips
              versionNumbers={versionNumbers.slice(0, -1)}
              selectedVersion={before.version}
              onSelect={(version) =>
                setSelection({ before: version, after: Math.max(after.version, version + 1) })
              }
            />
          </ChipGroup>
          <ChipGroup label={t('comments.compare.after')}>
            <VersionChips
              versionNumbers={versionNumbers.slice(1)}
              selectedVersion={after.version}
              onSelect={(version) =>
                setSelection({ before: Math.min(before.version, version - 1), after: version })
              }
            />
          </ChipGroup>
        </>
      )}
      <View style={[styles.inset, styles.notes]}>
        {versions
          .filter(({ version }) => version > before.version && version <= after.version)
          .map((postVersion) => (
            <VersionNote key={postVersion.version} postVersion={postVersion} lang={post.lang} />
          ))}
        <ComparisonThumbnails sides={[beforeSide, afterSide]} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  slider: { gap: SPACING.sm },
  legend: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.lg },
  inset: { paddingHorizontal: SPACING.lg },
  notes: { gap: SPACING.md },
});
