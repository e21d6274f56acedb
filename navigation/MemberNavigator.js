import { useMemo } from 'react';

import OverlayHost from '../components/overlays/OverlayHost';
import { useOutboxNotices } from '../hooks/useOutboxNotices';
import { LINK_PATHS_BY_ROUTE, LINK_PREFIX, isSharedLink } from '../services/links/deepLinks';
import { getFeatureParts, getRoutes } from './features';
import NavigationRoot from './NavigationRoot';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';

const ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...getRoutes('active')];

function FeatureProviders({ children }) {
  return getFeatureParts('Provider').reduceRight(
    (content, Provider) => <Provider>{content}</Provider>,
    children,
  );
}

function FeatureOverlays() {
  useOutboxNotices();
  return getFeatureParts('Overlay').map((Overlay, index) => <Overlay key={index} />);
}

/** Every screen of an active member. A link opens its screen on top of the tabs. */
export default function MemberNavigator({ navigationRef, linkInbox }) {
  const linking = useMemo(
    () => ({
      prefixes: [LINK_PREFIX],
      config: { initialRouteName: 'Tabs', screens: { Tabs: '', ...LINK_PATHS_BY_ROUTE } },
      filter: isSharedLink,
      getInitialURL: linkInbox.consumeLink,
    }),
    [linkInbox],
  );

  return (
    <NavigationRoot ref={navigationRef} linking={linking}>
      <FeatureProviders>
        <OverlayHost>
          <StackNavigator routes={ROUTES} />
          <FeatureOverlays />
        </OverlayHost>
      </FeatureProviders>
    </NavigationRoot>
  );
}
