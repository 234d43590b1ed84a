import { isSupportedByServer } from './is-supported-by-server';

describe('isSupportedByServer', () => {
  describe.each([
    [{ op: 'delete-transaction' }, '25.10.0', '25.11.0'],
    [{ field: 'notes', op: 'hasAnyTag' }, '26.6.0', '26.7.0'],
    [{ field: 'category_group', op: 'is' }, '26.8.1', '26.9.0'],
    [{ field: 'date', op: 'isbetween' }, '26.12.0', '27.1.0'],
  ])('for %j', (part, olderVersion, firstVersion) => {
    it(`returns false on ${olderVersion}`, () => {
      expect(isSupportedByServer(part, olderVersion)).toBe(false);
    });

    it(`returns true on ${firstVersion}`, () => {
      expect(isSupportedByServer(part, firstVersion)).toBe(true);
    });
  });

  it('accepts an amount range on a server of unknown version', () => {
    expect(isSupportedByServer({ field: 'amount', op: 'isbetween' }, undefined)).toBe(true);
  });
});
