const { TestEnvironment } = require("jest-environment-node");

/** React Native's test environment, plus control of the real time zone. */
module.exports = class AppTestEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    // A test sees only a copy of process.env, which Date does not read.
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
