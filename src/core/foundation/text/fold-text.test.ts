import { foldText } from './fold-text';

describe('foldText', () => {
  it.each([
    ['CAFÉ', 'cafe'],
    ['Аптека', 'аптека'],
    ['Ёлка', 'елка'],
    ['ΚΑΦΈΣ', 'καφες'],
    ['Straße', 'STRASSE'],
    ['Đồng', 'dong'],
    ['Łódź', 'lodz'],
    ['İSTANBUL Işık', 'istanbul isik'],
    ['مَطْعَم', 'مطعم'],
    ['שָׁלוֹם', 'שלום'],
    ['ＡＴＭ ｺｰﾋｰ', 'atm コーヒー'],
    ['Joe’s', "joe's"],
  ])('makes "%s" equal to "%s"', (text, plainText) => {
    expect(foldText(text)).toBe(foldText(plainText));
  });

  it('keeps Devanagari vowel signs, which are letters', () => {
    expect(foldText('किला')).not.toBe(foldText('केला'));
  });
});
