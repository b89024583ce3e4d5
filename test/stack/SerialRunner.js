const { default: TestRunner } = require('jest-runner');

/** Runs a Jest project's files one at a time, however many workers the other projects have. */
module.exports = class SerialRunner extends TestRunner {
  isSerial = true;
};
