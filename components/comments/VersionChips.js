import { useTranslation } from 'react-i18next';

import Chip from '../ui/Chip';

/** One chip for each number in `versionNumbers`. Put it inside a ChipRow. */
export default function VersionChips({ versionNumbers, selectedVersion, onSelect }) {
  const { t } = useTranslation();

  return versionNumbers.map((version) => (
    <Chip
      key={version}
      label={t('comments.versions.name', { version })}
      isSelected={version === selectedVersion}
      onPress={() => onSelect(version)}
    />
  ));
}
