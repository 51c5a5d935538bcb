const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file with the process in `testEnvironmentOptions.timeZone`. A test sees only a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  previousTimeZone = process.env.TZ;

  constructor(config, context) {
    super(config, context);
    const { timeZone } = config.projectConfig.testEnvironmentOptions;
    process.env.TZ = timeZone;
    const actualTimeZone = new this.global.Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (actualTimeZone !== timeZone) throw new Error(`TZ must be ${timeZone}, received ${actualTimeZone}`);
  }

  async teardown() {
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
