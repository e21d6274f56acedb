const listeners = new Set();
let initialUrl = null;

export function setInitialUrl(url) {
  initialUrl = url;
}

export function emitUrl(url) {
  listeners.forEach((listener) => listener({ url }));
}

export default {
  openURL: jest.fn(async () => true),
  canOpenURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
  getInitialURL: async () => initialUrl,

  addEventListener(_type, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
