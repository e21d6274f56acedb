const { TestEnvironment } = require('jest-environment-node');

module.exports = class MashqEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // jest-expo replaces these with stubs; setupRuntime.js puts them back.
    this.global.nodeGlobals = { fetch, Headers, Request, Response };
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
