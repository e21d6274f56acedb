const MashqEnvironment = require('./environment');

/** Runs a test file in Cairo's time zone. A test sees only a copy of `process.env`, so it cannot set TZ itself. */
module.exports = class CairoEnvironment extends MashqEnvironment {
  async setup() {
    await super.setup();
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = 'Africa/Cairo';
  }

  async teardown() {
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
