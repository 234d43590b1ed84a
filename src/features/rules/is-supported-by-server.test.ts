import { isSupportedByServer } from './is-supported-by-server';

describe('isSupportedByServer', () => {
  it.each([
    [{ op: 'delete-transaction' }, '25.10.0', '25.11.0'],
    [{ field: 'notes', op: 'hasAnyTag' }, '26.6.0', '26.7.0'],
    [{ field: 'category_group', op: 'is' }, '26.8.1', '26.9.0'],
    [{ field: 'date', op: 'isbetween' }, '26.12.0', '27.1.0'],
  ])('rejects %j on %s and accepts it on %s', (part, olderVersion, firstVersion) => {
    expect([isSupportedByServer(part, olderVersion), isSupportedByServer(part, firstVersion)]).toEqual([false, true]);
  });

  it('accepts an amount range on a server of unknown version', () => {
    expect(isSupportedByServer({ field: 'amount', op: 'isbetween' }, undefined)).toBe(true);
  });
});
