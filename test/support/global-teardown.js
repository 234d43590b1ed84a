const { rmSync } = require('node:fs');

module.exports = function tearDownTests() {
  rmSync(process.env.TEST_DIRECTORY, { recursive: true, force: true });
};
