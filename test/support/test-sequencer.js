const Sequencer = require('@jest/test-sequencer').default;

const isBuildTest = (test) => /test[\\/]build[\\/]/.test(test.path);

/** Without cached timings Jest starts the largest files first, but the small build tests take the longest. */
module.exports = class BuildFirstSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    return [...sortedTests.filter(isBuildTest), ...sortedTests.filter((test) => !isBuildTest(test))];
  }
};
