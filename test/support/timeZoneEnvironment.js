const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone(name)`. A test's `process.env` is a copy, so assigning TZ there has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'setup' || event.name === 'test_start') process.env.TZ = 'UTC';
  }
};
