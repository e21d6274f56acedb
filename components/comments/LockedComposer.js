import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';

/** Replaces the composer for a lapsed member, who can still read their own post in a Pro space. */
export default function LockedComposer() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <BottomBar>
      <Button
        variant="pro"
        icon="lock-closed"
        label={t('comments.upgradeToComment')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </BottomBar>
  );
}
