import { getLowerBoundTimestamp, getNextTimestamp, getTimestampTime } from './timestamp';

const NODE_ID = '0123456789abcdef';
const TIME = Date.parse('2027-01-07T12:34:56.789Z');

describe('getNextTimestamp', () => {
  it.each([
    ['uses the device time when it is later', '2027-01-07T12:34:56.000Z-0005', '2027-01-07T12:34:56.789Z-0000'],
    [
      'increments the counter in upper-case hexadecimal',
      '2027-01-07T12:34:56.789Z-0009',
      '2027-01-07T12:34:56.789Z-000A',
    ],
    [
      'continues from the latest timestamp when the device is behind',
      '2027-01-08T00:00:00.000Z-0000',
      '2027-01-08T00:00:00.000Z-0001',
    ],
    ['carries a counter overflow into the time', '2027-01-07T12:34:56.789Z-FFFF', '2027-01-07T12:34:56.790Z-0000'],
  ])('%s', (_title, latestPrefix, expectedPrefix) => {
    expect(getNextTimestamp(`${latestPrefix}-ffffffffffffffff`, TIME, NODE_ID)).toBe(`${expectedPrefix}-${NODE_ID}`);
  });
});

describe('getTimestampTime', () => {
  it('parses every millisecond of a second exactly', () => {
    const times = Array.from({ length: 1000 }, (_, index) => TIME + index);

    expect(times.map((time) => getTimestampTime(getLowerBoundTimestamp(time)))).toEqual(times);
  });
});
