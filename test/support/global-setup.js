const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { execFileSync } = require('node:child_process');

module.exports = function setUpTests() {
  process.env.TEST_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'budget-tests-'));
  execFileSync(process.execPath, ['--import', 'tsx', path.join(__dirname, 'write-empty-snapshot.ts')], {
    stdio: 'inherit',
  });
};
