import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns what the entry point handed to App: firebase, storage, mediaStore, push, billing and device. */
export function useServices() {
  return use(ServicesContext);
}
