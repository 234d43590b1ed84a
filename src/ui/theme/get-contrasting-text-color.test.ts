import { getContrastingTextColor } from './get-contrasting-text-color';

describe('getContrastingTextColor', () => {
  it.each([
    ['#FDD835', '#000000'],
    ['#1565c0', '#FFFFFF'],
    ['#757575', '#FFFFFF'],
    ['#767676', '#000000'],
  ])('on %s returns %s', (backgroundColor, expectedColor) => {
    expect(getContrastingTextColor(backgroundColor)).toBe(expectedColor);
  });
});
