import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { EXPO_OFFLINE_ENV } from '../../dev/node/child-processes';
import { createTestDirectory } from '../support/test-paths';

const EXPORT_TIMEOUT_MS = 600_000;

/** React Native ships no Hermes compiler for Linux on Arm. */
const HERMES_COMPILER_PATH = {
  'darwin-arm64': 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  'darwin-x64': 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  'linux-x64': 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
}[`${process.platform}-${process.arch}`];

const describeWithHermes = HERMES_COMPILER_PATH ? describe : describe.skip;
const runProgram = promisify(execFile);
const outputDirectory = createTestDirectory();

beforeAll(async () => {
  // Expo optimizes the bytecode, which takes seven times as long as the compilation below.
  const options = '--platform ios --platform android --source-maps --no-bytecode --no-minify'.split(' ');
  const args = [require.resolve('expo/bin/cli'), 'export', ...options, '--output-dir', outputDirectory];
  await runProgram(process.execPath, args, { env: { ...process.env, ...EXPO_OFFLINE_ENV, NODE_ENV: 'production' } });
}, EXPORT_TIMEOUT_MS);

function getBundlePath(platform) {
  return globSync(`${outputDirectory}/_expo/static/js/${platform}/*.js`)[0];
}

function listBundledModules(platform) {
  const { sections } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
  return sections.flatMap(({ map }) => map.sources);
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  it('contains the device services', () => {
    expect(listBundledModules(platform)).toContain('/src/platform/create-device-services.ts');
  });

  it('contains no development or test module', () => {
    const developmentPattern = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.|node_modules\/(sql\.js|react-native-web)\//;

    expect(listBundledModules(platform).filter((modulePath) => developmentPattern.test(modulePath))).toEqual([]);
  });

  describeWithHermes('given to Hermes', () => {
    it('compiles to bytecode', async () => {
      const args = ['-O0', '-w', '-emit-binary', '-out', `${outputDirectory}/${platform}.hbc`, getBundlePath(platform)];

      await expect(runProgram(HERMES_COMPILER_PATH, args)).resolves.toMatchObject({ stderr: '' });
    });
  });
});
