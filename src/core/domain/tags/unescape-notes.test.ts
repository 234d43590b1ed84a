import { unescapeNotes } from './unescape-notes';

describe('unescapeNotes', () => {
  it.each([
    ['FUEL STOP ##24', 'FUEL STOP #24'],
    ['STORE##7 LANE ##2', 'STORE#7 LANE #2'],
    ['Lunch #work', 'Lunch #work'],
    [null, ''],
  ])('displays %j as %j', (notes, expected) => {
    expect(unescapeNotes(notes)).toBe(expected);
  });
});
