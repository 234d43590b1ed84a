import { getPlainText, parseMarkdown } from './parse-markdown';

const parseSpans = (content) => parseMarkdown(content)[0].spans;

describe('parseMarkdown', () => {
  it('combines nested styles', () => {
    expect(parseSpans('**a _b_**')).toEqual([
      { text: 'a ', isBold: true },
      { text: 'b', isBold: true, isItalic: true },
    ]);
  });

  it('keeps a line break', () => {
    expect(parseSpans('a\nb')).toEqual([{ text: 'a' }, { text: '\n' }, { text: 'b' }]);
  });

  it('replaces an image with its description', () => {
    expect(parseSpans('![Our house](https://example.com/house.png)')).toEqual([{ text: 'Our house' }]);
  });

  it('keeps HTML as text', () => {
    expect(parseSpans('<img src="house.png">')).toEqual([{ text: '<img src="house.png">' }]);
  });

  it('decodes character references', () => {
    expect(parseSpans('Food &amp; drink &#8364;')).toEqual([{ text: 'Food & drink €' }]);
  });

  it('keeps the URL of a web link', () => {
    expect(parseSpans('[Bank](https://example.com)')).toEqual([{ text: 'Bank', url: 'https://example.com' }]);
  });

  it('drops the URL of a link to an app', () => {
    expect(parseSpans('[Pay](budgetclient://add-transaction)')).toEqual([{ text: 'Pay' }]);
  });

  it.each([
    ['3. a\n4. b', ['3.', '4.']],
    ['- [x] a\n- [ ] b\n- c', ['☑', '☐', '•']],
  ])('marks the items of %j', (content, markers) => {
    expect(parseMarkdown(content).map(({ marker }) => marker)).toEqual(markers);
  });

  it('keeps the text of tables, quotes, tasks and code', () => {
    expect(getPlainText(parseMarkdown('|a|b|\n|-|-|\n|c|d|\n\n> e\n\n- [x] f\n\n```\ng\n```'))).toBe('a b c d e f g');
  });
});
