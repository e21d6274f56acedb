// Everything that a screen test needs: the server helpers, the app harness and the device fakes' controls.
export { purgeCache } from '../fakes/expoFileSystem';
export { queuePickedImages } from '../fakes/expoImagePicker';
export * from '../index';
export * from './controls';
export { renderApp } from './renderApp';
