const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces `fetch` with a stub. This environment keeps Node's, so that tests can call a real server. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, URL, URLSearchParams, TextDecoder, structuredClone };
  }
};
