import { useTranslation } from 'react-i18next';

import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** Shows the `saveStatus` of useDraft. */
export default function DraftStatus({ saveStatus }) {
  const { t } = useTranslation();
  if (saveStatus === 'empty') return null;
  const isSaved = saveStatus === 'saved';

  return (
    <Row>
      <Icon
        name={isSaved ? 'checkmark-circle' : 'alert-circle'}
        size={16}
        color={isSaved ? 'success' : 'danger'}
      />
      <Text variant="caption" color={isSaved ? 'muted' : 'danger'}>
        {isSaved ? t('common.draftSaved') : t('common.draftNotSaved')}
      </Text>
    </Row>
  );
}
