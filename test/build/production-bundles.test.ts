import { execFile } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { EXPO_OFFLINE_ENV } from '../../dev/node/child-processes';
import { createTestDirectory } from '../support/test-paths';

const EXPORT_TIMEOUT_MS = 600_000;

const outputDirectory = createTestDirectory();

beforeAll(async () => {
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    ...bytecodeArgs,
    '--output-dir',
    outputDirectory,
  ];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...EXPO_OFFLINE_ENV, NODE_ENV: 'production' },
  });
}, EXPORT_TIMEOUT_MS);

function listBundledModules(platform) {
  const [sourceMapPath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`);
  const { sources, sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Without bytecode, the source map has a section for each module.
  return sources ?? sections.flatMap(({ map }) => map.sources);
}

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  it('contains the device services', () => {
    expect(listBundledModules(platform)).toContain('/src/platform/create-device-services.ts');
  });

  it('contains no development or test module', () => {
    const developmentPattern = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.|node_modules\/(sql\.js|react-native-web)\//;

    expect(listBundledModules(platform).filter((modulePath) => developmentPattern.test(modulePath))).toEqual([]);
  });
});
