import { setPreferences } from '../../../../test/support/builders';
import { createTestBudget } from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { createTranslator } from '../../foundation/i18n/translator';
import { suggestFilters } from './suggest-filters';

let budget;

beforeEach(() => {
  budget = createTestBudget();
});

const listSuggestions = (searchText) => suggestFilters(budget.database, t, searchText, '2027-01-15');
const listValues = (searchText) => listSuggestions(searchText).map(({ conditions }) => conditions[0].value);

describe('suggestFilters', () => {
  it.each([
    ['december', ['2026-12']],
    ['DECE', ['2026-12']],
    ['jan', ['2027-01']],
    ['dec 2024', ['2024-12']],
    ['2026', ['2026']],
    ['2026-03', ['2026-03']],
    ['3/2026', ['2026-03']],
    ['3/4/2026', ['2026-03-04']],
    ['3/4/26', ['2026-03-04']],
    ['2026-03-04', ['2026-03-04']],
  ])('offers "%s" as the dates %j', (searchText, expectedValues) => {
    expect(listValues(searchText)).toEqual(expectedValues);
  });

  it.each(['', 'market', 'de', '100', '1500', '9999', '2/30/2026', '-12.50', '>', '>abc', '12-'])(
    'offers nothing for "%s"',
    (searchText) => {
      expect(listSuggestions(searchText)).toEqual([]);
    },
  );

  it.each([
    ['de', 'märz 2025', '2025-03'],
    ['es', 'diciembre', '2026-12'],
    ['fr', 'fevr.', '2026-02'],
    ['it', 'Maggio', '2026-05'],
    ['nl', 'mrt', '2026-03'],
    ['pt-BR', 'marco', '2026-03'],
    ['vi', 'thang 1', '2027-01'],
    ['vi', 'tháng 12', '2026-12'],
    ['zh-Hans', '十二月', '2026-12'],
    ['zh-Hans', '2025年12月', '2025-12'],
  ])('reads the %s month "%s"', (languageTag, searchText, expectedMonth) => {
    const translator = createTranslator({ languageTag, uses24HourClock: true });

    const [{ conditions }] = suggestFilters(budget.database, translator, searchText, '2027-01-15');

    expect(conditions[0].value).toBe(expectedMonth);
  });

  it("reads a date in the budget's format", () => {
    setPreferences(budget, { dateFormat: 'dd.MM.yyyy' });

    expect(listValues('3.4.2026')).toEqual(['2026-04-03']);
  });

  it('offers a comparison for outflows and for inflows', () => {
    expect(listSuggestions('>100')).toMatchObject([
      { conditions: [{ op: 'gt', value: 10000, options: { outflow: true } }] },
      { conditions: [{ op: 'gt', value: 10000, options: { inflow: true } }] },
    ]);
  });

  it('puts the limits of a range in order', () => {
    expect(listSuggestions('100-50')[0].conditions).toMatchObject([
      { op: 'gte', value: 5000 },
      { op: 'lte', value: 10000 },
    ]);
  });

  it('keeps the other words in the search text', () => {
    expect(listSuggestions('corner dec 2024 cafe')[0].remainingText).toBe('corner cafe');
  });
});
