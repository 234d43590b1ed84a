const Sequencer = require('@jest/test-sequencer').default;

/**
 * Without cached timings Jest starts the largest files first, but the small build tests take the longest. The bundle
 * tests come last, so that no worker waits for the export that a build test has started.
 */
function getRank({ path }) {
  if (/test[\\/]build[\\/]/.test(path)) {
    return 0;
  }
  return /test[\\/]bundle[\\/]/.test(path) ? 2 : 1;
}

module.exports = class BuildFirstSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
  }
};
