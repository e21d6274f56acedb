import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/AccountContext';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import LevelProgress from './LevelProgress';

/** The member's level and what earns XP. */
export default function XpGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { xp, isPro } = useMember();

  return (
    <Card isPadded>
      <LevelProgress xp={xp} />
      <Text variant="label" weight="regular" color="secondary">
        {isPro ? t('achievements.xpGuide.pro') : t('achievements.xpGuide.free')}
      </Text>
      {!isPro && (
        <Button
          isCompact
          variant="pro"
          label={t('achievements.xpGuide.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}
