import { findTagAtCursor, parseTags, replaceTag } from './parse-tags';

describe('parseTags', () => {
  it.each([
    ['#Food #food', ['Food', 'food']],
    ['a#b', ['b']],
    ['#x#y', ['x', 'y']],
    ['##no ###z', []],
    ['#end. #日本', ['end.', '日本']],
    ['#trip\n#trip', ['trip']],
    ['# 5', []],
    [null, []],
  ])('parses %j as %j', (notes, expectedNames) => {
    expect(parseTags(notes)).toEqual(expectedNames);
  });
});

describe('replaceTag', () => {
  it('replaces only whole tags with the same letter case', () => {
    expect(replaceTag('#work #Work #workshop ##work #work#x', 'work', 'job')).toBe(
      '#job #Work #workshop ##work #job#x',
    );
  });

  it('treats both names as literal text', () => {
    expect(replaceTag('#a.c #abc', 'a.c', '$&')).toBe('#$& #abc');
  });
});

describe('findTagAtCursor', () => {
  it('returns the part of the tag before the cursor', () => {
    expect(findTagAtCursor('a #work b', 5)).toEqual({ prefix: 'wo', startIndex: 2, endIndex: 7 });
  });

  it('returns null after the space that ends a tag', () => {
    expect(findTagAtCursor('#work ', 6)).toBeNull();
  });
});
