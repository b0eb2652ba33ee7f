const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A test cannot set the timezone itself, because Jest gives it a copy of `process.env`. */
module.exports = class LosAngelesEnvironment extends ReactNativeEnvironment {
  machineTimezone = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    process.env.TZ = 'America/Los_Angeles';
    await super.setup();
  }

  async teardown() {
    await super.teardown();
    process.env.TZ = this.machineTimezone;
  }
};
