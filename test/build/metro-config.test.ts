import { execFileSync } from 'node:child_process';

it('makes Metro evaluate a module at its first use, and not at start-up', () => {
  // A child process is faster, because Jest would transform all of Expo's Metro configuration.
  const script =
    "require('./metro.config').transformer.getTransformOptions().then((options) => console.log('%j', options))";

  const { transform } = JSON.parse(execFileSync(process.execPath, ['--eval', script]));

  expect(transform.inlineRequires).toBe(true);
});
