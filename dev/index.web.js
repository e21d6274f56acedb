import './web/phone.css';

import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import App from '../App';
import { createFakeNotifications } from '../tests/support/fakes/expoNotifications';
import { createDevServices } from './createDevServices';
import { attachmentFiles, mediaStore, openBrowserFiles } from './web/browserFiles';
import ImageViewer from './web/ImageViewer';

// The screenshot script sets `mashqScene` before the page loads, and drives the app through `mashq`.
const { ports, credentials, notificationOptions } = window.mashqScene ?? {};

const navigationRef = createNavigationContainerRef();
const services = createDevServices({
  host: window.location.hostname,
  ports,
  persistence: browserLocalPersistence,
  device: { attachmentFiles, ImageViewer, notifications: createFakeNotifications(notificationOptions) },
  mediaStore,
});
window.mashq = { navigationRef, services };

function DevApp() {
  return <App services={services} navigationRef={navigationRef} />;
}

async function startApp() {
  await openBrowserFiles();
  if (credentials) {
    await signInWithEmailAndPassword(services.firebase.auth, credentials.email, credentials.password);
  }
  registerRootComponent(DevApp);
}

startApp();
