import { t } from '../../../test/support/test-translator';
import { parseProxyHeaders } from './proxy-headers';

describe('parseProxyHeaders', () => {
  it('trims names and values', () => {
    expect(parseProxyHeaders(t, [{ name: ' Authorization ', value: 'Bearer abc\n' }])).toEqual({
      isOk: true,
      value: [{ name: 'Authorization', value: 'Bearer abc' }],
    });
  });

  it('drops a blank row', () => {
    expect(parseProxyHeaders(t, [{ name: ' ', value: '' }])).toEqual({ isOk: true, value: [] });
  });

  it.each([
    ['', 'Enter a name made of letters, digits and hyphens.'],
    ['Client Id:', 'Enter a name made of letters, digits and hyphens.'],
    ['x-actual-token', 'The app sets this header itself.'],
    ['Content-Type', 'The app sets this header itself.'],
    ['HOST', 'The app sets this header itself.'],
  ])('rejects the name %j', (name, expectedText) => {
    expect(parseProxyHeaders(t, [{ name, value: 'abc' }])).toEqual({
      isOk: false,
      rejection: [{ name: expectedText, value: null }],
    });
  });

  it.each([
    ['is empty', '', 'Enter a value.'],
    ['has a line break', 'abc\r\ndef', 'Use one line, without accents, curly quotes or emoji.'],
    ['is not ASCII', '“abc”', 'Use one line, without accents, curly quotes or emoji.'],
    ['is too long', 'a'.repeat(4097), 'Use at most 4096 characters.'],
  ])('rejects a value that %s', (_, value, expectedText) => {
    expect(parseProxyHeaders(t, [{ name: 'X-Key', value }])).toEqual({
      isOk: false,
      rejection: [{ name: null, value: expectedText }],
    });
  });

  it('rejects the second of two names that differ only in case', () => {
    const result = parseProxyHeaders(t, [
      { name: 'X-Key', value: 'a' },
      { name: 'x-key', value: 'b' },
    ]);

    expect(result).toMatchObject({ rejection: [{ name: null }, { name: 'This header is already in the list.' }] });
  });
});
