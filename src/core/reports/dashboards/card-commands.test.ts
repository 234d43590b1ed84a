import {
  createBudgetWithoutCards,
  insertCard,
  readCardMeta,
  readFirstPage,
} from '../../../../test/support/card-builders';
import { mergeBudgets, runCommand } from '../../../../test/support/test-budget';
import { t } from '../../../../test/support/test-translator';
import { moveCard, removeCard, updateCardMeta } from './card-commands';
import { addDefaultCards } from './default-cards';

let budget;

beforeEach(() => {
  budget = createBudgetWithoutCards();
});

const listRectangles = () =>
  readFirstPage(budget).cards.map(({ id, x, y, width, height }) => [id, x, y, width, height]);
const insertRectangle = (x, y, width, height) => insertCard(budget, { x, y, width, height });

describe('addCard', () => {
  it('adds a card to the right of the last one', () => {
    insertRectangle(2, 5, 6, 3);

    const cardId = insertCard(budget);

    expect(listRectangles()[1]).toEqual([cardId, 8, 5, 4, 2]);
  });

  it('starts a new row when the card does not fit', () => {
    insertRectangle(3, 5, 6, 3);

    const cardId = insertCard(budget);

    expect(listRectangles()[1]).toEqual([cardId, 0, 8, 4, 2]);
  });

  it('throws for a meta that the type rejects', () => {
    expect(() => insertCard(budget, { meta: { timeFrame: 'soon' } })).toThrow('does not match the schema');
  });
});

describe('addDefaultCards', () => {
  it('fills four rows of the grid', () => {
    runCommand(budget, (change) => addDefaultCards(change, t, readFirstPage(budget).id));

    expect(readFirstPage(budget).cards.map(({ y }) => y)).toEqual([0, 0, 0, 0, 2, 2, 4, 4, 4, 6, 6]);
  });
});

describe('updateCardMeta', () => {
  it('keeps unknown and null keys', () => {
    const cardId = insertCard(budget, { typeId: 'net-worth-card', meta: { glow: { radius: 3 }, mode: null } });

    runCommand(budget, (change) => updateCardMeta(change, cardId, { name: 'Ours' }));

    expect(readCardMeta(budget, cardId)).toEqual({ glow: { radius: 3 }, mode: null, name: 'Ours' });
  });

  it('throws rowDeleted for a removed card', () => {
    const cardId = insertCard(budget);
    runCommand(budget, (change) => removeCard(change, cardId));

    expect(() => runCommand(budget, (change) => updateCardMeta(change, cardId, { name: 'Ours' }))).toThrow(
      expect.objectContaining({ code: 'rowDeleted' }),
    );
  });
});

describe('moveCard', () => {
  it('exchanges the positions of cards of equal size', () => {
    const [first, second, third] = [
      insertRectangle(1, 0, 4, 2),
      insertRectangle(7, 3, 4, 2),
      insertRectangle(2, 9, 6, 4),
    ];

    runCommand(budget, (change) => moveCard(change, second, first));

    expect(listRectangles()).toEqual([
      [second, 1, 0, 4, 2],
      [first, 7, 3, 4, 2],
      [third, 2, 9, 6, 4],
    ]);
  });

  it('keeps the sizes and the earlier rows when the sizes differ', () => {
    const [top, wide, narrow, last] = [
      insertRectangle(3, 0, 4, 2),
      insertRectangle(0, 2, 8, 4),
      insertRectangle(8, 2, 4, 2),
      insertRectangle(0, 6, 3, 2),
    ];

    runCommand(budget, (change) => moveCard(change, last, wide));

    expect(listRectangles()).toEqual([
      [top, 3, 0, 4, 2],
      [last, 0, 2, 3, 2],
      [wide, 3, 2, 8, 4],
      [narrow, 0, 6, 4, 2],
    ]);
  });

  it('separates the cards that two devices added at one position', () => {
    const otherBudget = createBudgetWithoutCards();
    insertCard(budget);
    insertCard(otherBudget);
    mergeBudgets(budget, otherBudget);
    const [first, second] = readFirstPage(budget).cards.map(({ id }) => id);

    runCommand(budget, (change) => moveCard(change, first, null));

    expect(listRectangles()).toEqual([
      [second, 0, 0, 4, 2],
      [first, 4, 0, 4, 2],
    ]);
  });
});
