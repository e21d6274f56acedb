import { useTranslation } from 'react-i18next';

import SessionDetails from '../../components/live/SessionDetails';
import SessionFooter from '../../components/live/SessionFooter';
import DetailSkeleton from '../../components/ui/DetailSkeleton';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import QueryBoundary from '../../components/ui/QueryBoundary';
import Screen from '../../components/ui/Screen';
import { getSessionPhase } from '../../functions/shared/liveSessions';
import { useLiveSession } from '../../hooks/live/useSessions';
import { useNow } from '../../hooks/useNow';
import { useShareLink } from '../../hooks/useShareLink';

export default function LiveSessionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const nowMs = useNow();
  const query = useLiveSession(route.params.sessionId);
  const session = query.data;
  const phase = session && getSessionPhase(session, nowMs);

  const shareSession = () => shareLink({ type: 'session', id: session.id, title: session.title });
  const openLiveTab = () => navigation.popTo('Tabs', { screen: 'Live' });

  return (
    <Screen
      title={t('live.sessionTitle')}
      actions={
        session && <IconButton icon="share-outline" label={t('common.share')} onPress={shareSession} />
      }
      footer={session && <SessionFooter session={session} phase={phase} />}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton isPictureFirst />}>
        {() =>
          session ? (
            <SessionDetails session={session} phase={phase} />
          ) : (
            <EmptyState
              icon="radio-outline"
              title={t('live.goneTitle')}
              message={t('live.goneMessage')}
              action={{ label: t('live.seeSessions'), onPress: openLiveTab }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
