const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds the global `setProcessTimeZone`. A test's `process.env` is a copy, so
 * only the environment can change the zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  machineTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.machineTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.machineTimeZone;
    }
    await super.teardown();
  }
};
