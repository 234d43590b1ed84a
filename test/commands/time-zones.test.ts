import { spawnSync } from 'node:child_process';

const DATE_TEST_PATTERN = 'src/core/[a-z]+/(dates|schedules|calendar|credit-cards|notifications)/';
const DEVICE_EXPRESSION =
  "`${-new Date('2027-06-01').getTimezoneOffset() / 60} ${Intl.DateTimeFormat().resolvedOptions().calendar}`";

// Node reads the time zone and the locale from the real environment, which a Jest test cannot change.
describe.each([
  { TZ: 'Pacific/Auckland', LC_ALL: 'fa_IR.UTF-8', expectedDevice: '12 persian' },
  { TZ: 'America/Santiago', LC_ALL: 'es_CL.UTF-8', expectedDevice: '-4 gregory' },
])('a process in $TZ with the locale $LC_ALL', ({ expectedDevice, ...variables }) => {
  const runNode = (args) =>
    spawnSync(process.execPath, args, { env: { ...process.env, ...variables }, encoding: 'utf8' });

  it('has the UTC offset and the calendar of that device', () => {
    expect(runNode(['--print', DEVICE_EXPRESSION]).stdout.trim()).toBe(expectedDevice);
  });

  it('passes the date tests', () => {
    const jestArgs = ['--runInBand', '--selectProjects', 'core', '--testPathPatterns', DATE_TEST_PATTERN];

    const { status, stderr } = runNode([require.resolve('jest/bin/jest'), ...jestArgs]);

    expect({ status, stderr }).toEqual({ status: 0, stderr: expect.not.stringContaining('FAIL') });
  });
});
