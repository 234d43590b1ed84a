import { getNextTimestamp } from './timestamp';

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

  it('keeps the exact millisecond of a later timestamp', () => {
    const isoTimes = Array.from({ length: 1000 }, (_, index) => new Date(TIME + index).toISOString());

    const timestamps = isoTimes.map((isoTime) => getNextTimestamp(`${isoTime}-0000-${NODE_ID}`, TIME, NODE_ID));

    expect(timestamps).toEqual(isoTimes.map((isoTime) => `${isoTime}-0001-${NODE_ID}`));
  });
});
