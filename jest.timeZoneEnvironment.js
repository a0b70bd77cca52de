const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const originalTimeZone = process.env.TZ;

/** Provides the global `setTimeZone`. A test's own `process.env` is a copy, which `Date` ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = originalTimeZone;
    }
    await super.teardown();
  }
};
