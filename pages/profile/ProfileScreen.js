import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import MemberPostGrid from '../../components/posts/MemberPostGrid';
import SavedPostGrid from '../../components/posts/SavedPostGrid';
import ProfileOverview from '../../components/profile/ProfileOverview';
import ProfileSummary from '../../components/profile/ProfileSummary';
import StaffLinks from '../../components/profile/StaffLinks';
import TabScreen from '../../components/shell/TabScreen';
import IconButton from '../../components/ui/IconButton';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useMember } from '../../context/AccountContext';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const [segment, setSegment] = useState('posts');
  const segments = [
    { value: 'posts', label: t('profile.ownPosts') },
    { value: 'saved', label: t('profile.saved') },
  ];

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('profile.edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  const header = (
    <ProfileOverview profile={member} leading={<StaffLinks member={member} />}>
      <SegmentedControl segments={segments} value={segment} onChange={setSegment} />
    </ProfileOverview>
  );

  return (
    <TabScreen
      title={t('tabs.Profile')}
      actions={actions}
      headerContent={<ProfileSummary profile={member} />}
    >
      {segment === 'posts' ? (
        <MemberPostGrid userId={member.id} header={header} />
      ) : (
        <SavedPostGrid header={header} />
      )}
    </TabScreen>
  );
}
