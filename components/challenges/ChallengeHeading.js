import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { getChallengeXp } from '../../functions/shared/challenges';
import { canAccess } from '../../functions/shared/entitlement';
import ProTag from '../ui/ProTag';
import Row from '../ui/Row';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import UserText from '../ui/UserText';

export default function ChallengeHeading({ challenge, phase }) {
  const { t } = useTranslation();
  const { getLocalizedText, formatDay, formatDate, formatTime } = useLocale();
  const member = useMember();
  const isLocked = !canAccess(member, challenge);
  const xp = getChallengeXp(challenge);
  const dateMs = phase === 'upcoming' ? challenge.opensAt : challenge.closesAt;

  return (
    <View>
      <UserText role="heading" variant="display">
        {getLocalizedText(challenge, 'title')}
      </UserText>
      <Row isWrapping>
        {isLocked && <ProTag />}
        <Tag
          color="accent"
          label={
            member.isPro || isLocked
              ? t('challenges.xp', { count: xp })
              : t('challenges.proXp', { count: xp })
          }
        />
        {typeof dateMs === 'number' && (
          <Text variant="caption" color="muted">
            {t(`challenges.dates.${phase}`, {
              day: formatDay(dateMs),
              date: formatDate(dateMs),
              time: formatTime(dateMs),
            })}
          </Text>
        )}
      </Row>
    </View>
  );
}
