import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getBundle } from '../bundle/get-bundle';
import { createTestDirectory } from '../support/test-paths';

/** React Native ships no Hermes compiler for Linux on Arm. */
const HERMES_COMPILER_PATH = {
  'darwin-arm64': 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  'darwin-x64': 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  'linux-x64': 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
}[`${process.platform}-${process.arch}`];

const describeWithHermes = HERMES_COMPILER_PATH ? describe : describe.skip;
const runProgram = promisify(execFile);

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  it('contains the device services', () => {
    expect(getBundle(platform).modulePaths).toContain('/src/platform/create-device-services.ts');
  });

  it('contains no development or test module', () => {
    const developmentPattern = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.|node_modules\/(sql\.js|react-native-web)\//;

    expect(getBundle(platform).modulePaths.filter((modulePath) => developmentPattern.test(modulePath))).toEqual([]);
  });

  describeWithHermes('given to Hermes', () => {
    it('compiles to bytecode', async () => {
      // Expo optimizes the bytecode, which takes seven times as long.
      const args = [
        '-O0',
        '-w',
        '-emit-binary',
        '-out',
        `${createTestDirectory()}/index.hbc`,
        getBundle(platform).path,
      ];

      await expect(runProgram(HERMES_COMPILER_PATH, args)).resolves.toMatchObject({ stderr: '' });
    });
  });
});
