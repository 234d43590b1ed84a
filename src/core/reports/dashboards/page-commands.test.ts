import { createBudgetWithoutCards, insertCard, readFirstPage } from '../../../../test/support/card-builders';
import { getStoredRow, listMessages, runCommand } from '../../../../test/support/test-budget';
import { listPages } from './list-pages';
import { addPage, deletePage, movePage, renamePage } from './page-commands';

let budget;

beforeEach(() => {
  budget = createBudgetWithoutCards();
});

const insertPage = (name) => runCommand(budget, (change) => addPage(change, name));
const listPageNames = () => listPages(budget.database).map(({ name }) => name);

describe('listPages', () => {
  it.each(['unknown', null])('shows a card whose page is %s on the first page', (pageId) => {
    insertPage('Trips');
    const id = insertCard(budget, { dashboard_page_id: pageId });

    expect(listPages(budget.database)).toMatchObject([{ cards: [{ id }] }, { cards: [] }]);
  });
});

describe('a budget without pages', () => {
  beforeEach(() => budget.database.runScript('DELETE FROM dashboard_pages'));

  it('stores the first page with its first card', () => {
    const pageId = getStoredRow(budget, 'dashboard', insertCard(budget)).dashboard_page_id;

    expect(getStoredRow(budget, 'dashboard_pages', pageId).name).toBe('Main');
  });

  it('keeps the first page when a page is added', () => {
    insertPage('Trips');

    expect(listPageNames()).toEqual(['Main', 'Trips']);
  });
});

describe('addPage', () => {
  it('sends no sort_order when the file lacks that column', () => {
    insertPage('Trips');

    expect(listMessages(budget).map(({ column }) => column)).not.toContain('sort_order');
  });
});

describe('renamePage', () => {
  it('throws emptyName for a blank name', () => {
    expect(() => runCommand(budget, (change) => renamePage(change, readFirstPage(budget).id, ' '))).toThrow(
      expect.objectContaining({ code: 'emptyName' }),
    );
  });
});

describe('deletePage', () => {
  it('deletes the cards of the page', () => {
    const pageId = insertPage('Trips');
    insertCard(budget, { dashboard_page_id: pageId });

    runCommand(budget, (change) => deletePage(change, pageId));

    expect(listPages(budget.database)).toMatchObject([{ name: 'Main', cards: [] }]);
  });

  it('keeps the only page', () => {
    const pageId = readFirstPage(budget).id;

    runCommand(budget, (change) => deletePage(change, pageId));

    expect(getStoredRow(budget, 'dashboard_pages', pageId).tombstone).toBe(0);
  });
});

describe('movePage', () => {
  it('renumbers every page', () => {
    budget.database.runScript('ALTER TABLE dashboard_pages ADD COLUMN sort_order REAL DEFAULT 1000000000');
    const [tripsId, taxesId] = [insertPage('Trips'), insertPage('Taxes')];

    runCommand(budget, (change) => movePage(change, taxesId, tripsId));

    expect(budget.database.selectRows('SELECT name, sort_order FROM dashboard_pages ORDER BY sort_order')).toEqual([
      { name: 'Main', sort_order: 16384 },
      { name: 'Taxes', sort_order: 32768 },
      { name: 'Trips', sort_order: 49152 },
    ]);
  });
});
