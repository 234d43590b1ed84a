import { parseProxyHeaders } from './proxy-headers';

describe('parseProxyHeaders', () => {
  it('trims names and values', () => {
    expect(parseProxyHeaders([{ name: ' Authorization ', value: 'Bearer abc\n' }])).toEqual({
      status: 'valid',
      headers: [{ name: 'Authorization', value: 'Bearer abc' }],
    });
  });

  it('drops a blank row', () => {
    expect(parseProxyHeaders([{ name: ' ', value: '' }])).toEqual({ status: 'valid', headers: [] });
  });

  it.each([
    ['', 'Enter a name made of letters, digits and hyphens.'],
    ['Client Id:', 'Enter a name made of letters, digits and hyphens.'],
    ['x-actual-token', 'The app sets this header itself.'],
    ['Content-Type', 'The app sets this header itself.'],
    ['HOST', 'The app sets this header itself.'],
  ])('refuses the name %j', (name, expectedMessage) => {
    expect(parseProxyHeaders([{ name, value: 'abc' }]).rowErrors).toEqual([{ name: expectedMessage, value: null }]);
  });

  it.each([
    ['is empty', '', 'Enter a value.'],
    ['has a line break', 'abc\r\ndef', 'Use one line, without accents, curly quotes or emoji.'],
    ['is not ASCII', '“abc”', 'Use one line, without accents, curly quotes or emoji.'],
    ['is too long', 'a'.repeat(4097), 'Use at most 4096 characters.'],
  ])('refuses a value that %s', (_, value, expectedMessage) => {
    expect(parseProxyHeaders([{ name: 'X-Key', value }]).rowErrors).toEqual([{ name: null, value: expectedMessage }]);
  });

  it('refuses the second of two names that differ only in case', () => {
    const { rowErrors } = parseProxyHeaders([
      { name: 'X-Key', value: 'a' },
      { name: 'x-key', value: 'b' },
    ]);

    expect(rowErrors).toMatchObject([{ name: null }, { name: 'This header is already in the list.' }]);
  });
});
