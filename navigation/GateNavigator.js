import { useEffect } from 'react';

import OverlayHost from '../components/overlays/OverlayHost';
import ConnectingScreen from '../pages/session/ConnectingScreen';
import { getRoutes } from './features';
import NavigationRoot from './NavigationRoot';
import StackNavigator from './StackNavigator';

const CONNECTING_ROUTES = [{ name: 'Connecting', component: ConnectingScreen }];

/** The screens of a session that is not active: sign-in, onboarding or the suspension notice. */
export default function GateNavigator({ status, navigationRef, linkInbox }) {
  useEffect(() => linkInbox.collectLinks(), [linkInbox]);

  return (
    <NavigationRoot key={status} ref={navigationRef}>
      <OverlayHost>
        <StackNavigator routes={status === 'connecting' ? CONNECTING_ROUTES : getRoutes(status)} />
      </OverlayHost>
    </NavigationRoot>
  );
}
