import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ReportList from '../../components/safety/ReportList';
import SuspendedMemberList from '../../components/safety/SuspendedMemberList';
import TermList from '../../components/safety/TermList';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import Screen from '../../components/ui/Screen';
import Tag from '../../components/ui/Tag';
import UnavailableState from '../../components/ui/UnavailableState';
import { useMember } from '../../context/AccountContext';
import { useOpenReportCount } from '../../hooks/safety/useModerationQueries';

const SECTIONS = {
  open: <ReportList key="open" section="open" />,
  handled: <ReportList key="handled" section="handled" />,
  suspended: <SuspendedMemberList />,
  terms: <TermList />,
};

function OpenReportCount() {
  const { t } = useTranslation();
  const { data: count } = useOpenReportCount();
  return count > 0 && <Tag label={t('moderation.openCount', { count })} color="accent" />;
}

export default function ModerationScreen() {
  const { t } = useTranslation();
  const { role } = useMember();
  const [section, setSection] = useState('open');

  // An old alert can lead here after the role has been revoked.
  if (role !== 'moderator') {
    return (
      <Screen title={t('moderation.title')}>
        <UnavailableState
          icon="shield-outline"
          title={t('moderation.forbiddenTitle')}
          message={t('moderation.forbiddenMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('moderation.title')} actions={<OpenReportCount />}>
      <ChipRow>
        {Object.keys(SECTIONS).map((name) => (
          <Chip
            key={name}
            label={t(`moderation.sections.${name}`)}
            isSelected={name === section}
            onPress={() => setSection(name)}
          />
        ))}
      </ChipRow>
      {SECTIONS[section]}
    </Screen>
  );
}
