const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Exposes the real `process.env.TZ`. Tests only see a copy of `process.env`, which has no effect on Date. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.setProcessTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
    }
};
