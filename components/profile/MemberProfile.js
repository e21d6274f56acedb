import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useOverlays } from '../../hooks/useOverlays';
import MessageMemberButton from '../chat/MessageMemberButton';
import MemberPostGrid from '../posts/MemberPostGrid';
import IconButton from '../ui/IconButton';
import Screen from '../ui/Screen';
import SectionTitle from '../ui/SectionTitle';
import ProfileOverview from './ProfileOverview';
import ProfileSummary from './ProfileSummary';

/** A profile as other members see it, with Message, Report and Block unless it is the viewer's own. */
export default function MemberProfile({ profile }) {
  const { t } = useTranslation();
  const isOwn = profile.id === useAccount().uid;
  const { showActions } = useOverlays();
  const getSafetyActions = useSafetyActions();
  const canMessage = !isOwn && profile.status === 'active';

  function showMenu() {
    showActions({
      actions: getSafetyActions({ targetType: 'user', targetId: profile.id, authorId: profile.id }),
    });
  }

  const header = (
    <ProfileOverview profile={profile} leading={canMessage && <MessageMemberButton userId={profile.id} />}>
      <SectionTitle variant="label">{t('profile.posts')}</SectionTitle>
    </ProfileOverview>
  );

  return (
    <Screen
      isCurved
      actions={
        !isOwn && <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={showMenu} />
      }
      headerContent={<ProfileSummary profile={profile} />}
    >
      <MemberPostGrid userId={profile.id} header={header} />
    </Screen>
  );
}
