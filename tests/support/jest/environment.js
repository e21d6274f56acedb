const http = require('node:http');

const { TestEnvironment } = require('jest-environment-node');

// An emulator closes an idle connection after five seconds. If Jest is busy at that moment, the next request
// goes out on the closed connection and fails, so no connection is reused.
http.globalAgent = new http.Agent({ keepAlive: false });

function fetchOnNewConnection(url, options) {
  const headers = new Headers(options?.headers ?? url.headers);
  headers.set('connection', 'close');
  return fetch(url, { ...options, headers });
}

module.exports = class MashqEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.fetch = fetchOnNewConnection;
    // jest-expo replaces these with stubs; setupRuntime.js puts them back.
    this.global.nodeGlobals = { fetch: fetchOnNewConnection, Headers, Request, Response };
  }

  async setup() {
    await super.setup();
    const suites = JSON.parse(process.env.MASHQ_SUITES ?? '[]');
    const suite = suites[Number(process.env.JEST_WORKER_ID) - 1];
    if (!suite) return;
    const { getSuiteEnvironment } = await import('../../../dev/emulators/suiteEnvironment.mjs');
    Object.assign(this.global.process.env, getSuiteEnvironment(suite));
  }
};
