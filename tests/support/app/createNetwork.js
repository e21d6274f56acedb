import { getDeployedFunctionName } from '../../../functions/shared/functionGroup';
import { EMULATOR_HOSTS } from '../core/clients';
import { createProxy } from './createProxy';

/** One phone's connection to Auth and to the callables, with faults that a test can inject. */
export function createNetwork() {
  const faultsByName = new Map();
  const callCounts = new Map();
  const network = { isOnline: true };

  function getCallFault(path) {
    if (!network.isOnline) return 'dropRequest';
    const deployedName = path.split('/').at(-1);
    callCounts.set(deployedName, (callCounts.get(deployedName) ?? 0) + 1);
    return faultsByName.get(deployedName)?.();
  }

  /** Returns a function that removes the fault. */
  function setFault(name, getFault) {
    faultsByName.set(getDeployedFunctionName(name), getFault);
    return () => faultsByName.delete(getDeployedFunctionName(name));
  }

  /** Each launch has proxies of its own, so closing them cuts off whatever that launch still has running. */
  network.openConnection = async () => {
    const authProxy = await createProxy(EMULATOR_HOSTS.auth, () => (network.isOnline ? null : 'dropRequest'));
    const functionsProxy = await createProxy(EMULATOR_HOSTS.functions, getCallFault);
    return {
      hosts: { ...EMULATOR_HOSTS, auth: authProxy.host, functions: functionsProxy.host },
      closeConnection: () => [authProxy, functionsProxy].forEach((proxy) => proxy.closeProxy()),
    };
  };

  network.controls = {
    /** Counts the calls of the callable `name` that the app made while online. */
    getCallCount: (name) => callCounts.get(getDeployedFunctionName(name)) ?? 0,

    /** Calls of `name` fail before they reach the server, until the returned function is called. */
    failCalls: (name) => setFault(name, () => 'dropRequest'),

    /** The server handles the next call of `name`, and the app sees a network error. */
    dropNextResponse(name) {
      const removeFault = setFault(name, () => {
        removeFault();
        return 'dropResponse';
      });
    },

    /** Calls of `name` wait until the returned function is called. */
    holdCalls(name) {
      let releaseCalls;
      const releasePromise = new Promise((resolve) => {
        releaseCalls = resolve;
      });
      setFault(name, () => releasePromise);
      return () => releaseCalls(null);
    },
  };

  return network;
}
