import { useTranslation } from 'react-i18next';

import { useSuspendedProfiles } from '../../hooks/safety/useModerationQueries';
import { useReinstatement } from '../../hooks/safety/useReinstatement';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import MemberActionRow from './MemberActionRow';

function SuspendedMemberRow({ profile }) {
  const { t } = useTranslation();
  const { confirmReinstatement, isReinstating } = useReinstatement(profile);
  const action = {
    label: t('moderation.reinstate.action'),
    'aria-label': t('moderation.reinstate.label', { name: profile.displayName }),
    isLoading: isReinstating,
    onPress: confirmReinstatement,
  };

  return (
    <MemberActionRow
      userId={profile.id}
      caption={t('members.level', { level: profile.level })}
      action={action}
    />
  );
}

const renderProfile = ({ item: profile }) => <SuspendedMemberRow key={profile.id} profile={profile} />;

export default function SuspendedMemberList() {
  const { t } = useTranslation();
  const query = useSuspendedProfiles();

  return (
    <PagedList
      query={query}
      renderItem={renderProfile}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('moderation.empty.suspended.title')}
          message={t('moderation.empty.suspended.message')}
        />
      }
    />
  );
}
